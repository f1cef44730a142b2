export const cases = {
  pointsScale: {
    buildRow: ({ school }) => ({ steps: '[]', userId: school.mathTeacher.id }),
    select: ['courseTeacher'],
    insert: ['courseTeacher'],
    update: ['courseTeacher'],
  },
};
