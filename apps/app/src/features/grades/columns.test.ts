import { buildColumns } from './columns.ts';

const details = { title: 'Zlomky', type: 'test', weight: 1, date: '2027-01-12', maxPoints: null };
const createMark = (value) => ({ value, points: null, note: '' });
const createGrade = (id, value) => ({ id, studentId: 'eva', ...createMark(value) });
const createCommand = (grade) => ({ assessmentId: 'fractions', details: null, grades: [grade] });
const storedAssessment = { ...details, id: 'fractions', grades: [createGrade('stored', '2')] };
const NO_COMMANDS = { creations: [], additions: [], edits: [], gradeDeletions: [], deletions: [] };

function getEvaGrade(commands) {
  const [column] = buildColumns([storedAssessment], { ...NO_COMMANDS, ...commands });
  return column.gradesByStudent.get('eva');
}

test('an unsent edit replaces the stored value and is marked pending', () => {
  const edit = { id: 'stored', studentId: 'eva', seen: createMark('2'), edited: createMark('1') };
  expect(getEvaGrade({ edits: [createCommand(edit)] })).toMatchObject({
    value: '1',
    isPending: true,
  });
});

test('a grade entered after an unsent deletion is shown', () => {
  const commands = {
    gradeDeletions: [createCommand({ id: 'stored' })],
    additions: [createCommand(createGrade('added', '4'))],
  };
  expect(getEvaGrade(commands).value).toBe('4');
});

test('an unsent grade that was deleted again is not shown', () => {
  const commands = {
    gradeDeletions: [createCommand({ id: 'stored' }), createCommand({ id: 'added' })],
    additions: [createCommand(createGrade('added', '4'))],
  };
  expect(getEvaGrade(commands)).toBeUndefined();
});

test('a column whose reply was lost is shown once', () => {
  const creations = [{ ...details, ...createCommand(createGrade('stored', '2')) }];
  expect(buildColumns([storedAssessment], { ...NO_COMMANDS, creations })).toHaveLength(1);
});
