import { TEST_NOW } from '../../test-server.ts';

export const cases = {
  notification: {
    buildRow: ({ school }) => ({
      readAt: TEST_NOW,
      userId: school.parent.id,
      studentId: school.eva.id,
      content: JSON.stringify({ kind: 'absence' }),
      createdAt: TEST_NOW,
    }),
    select: ['parent'],
    update: ['parent'],
  },
  notificationPreference: {
    buildRow: ({ school }) => ({
      isEnabled: true,
      userId: school.eva.id,
      isEmailEnabled: true,
      mutedCategories: '{}',
      hasQuietHours: false,
      quietFrom: '21:00',
      quietTo: '06:30',
    }),
    select: ['student'],
    insert: ['student'],
    update: ['student'],
  },
};
