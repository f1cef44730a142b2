import {
  applyPendingSaves,
  buildSave,
  getDisplayedMark,
  hasChanges,
  pruneDraft,
  setDraftMark,
} from './lesson-state.ts';

const PRESENT = { status: 'present', lateMinutes: null };
const ABSENT = { status: 'absent', lateMinutes: null };
const EMPTY_DRAFT = { marks: [] };

const lessons = [1, 2, 3].map((number) => ({
  entryId: `entry-${number}`,
  date: '2027-01-12',
  period: { number, label: String(number) },
}));
const [firstLesson, , thirdLesson] = lessons;

function createRecord(evaFields = {}) {
  const student = { mark: null, excusedUntil: null, previousLesson: null };
  return {
    lesson: thirdLesson,
    canRecord: true,
    isRecorded: false,
    topic: '',
    number: 71,
    students: [
      { ...student, id: 'eva', ...evaFields },
      { ...student, id: 'jan' },
    ],
  };
}

function createSave({ entryId, date }, fields) {
  return { entryId, date, marks: [], defaultPresentIds: [], defaultAbsentIds: [], ...fields };
}

function getEvaMark(record, save) {
  return getDisplayedMark(applyPendingSaves(record, [save], lessons).students[0], EMPTY_DRAFT);
}

test('a save holds touched students as marks and the others as defaults', () => {
  const record = createRecord({ mark: PRESENT });
  const draft = setDraftMark(EMPTY_DRAFT, record.students[0], ABSENT);
  expect(buildSave(record, draft)).toEqual(
    createSave(thirdLesson, {
      marks: [{ ...ABSENT, studentId: 'eva', seen: PRESENT }],
      defaultPresentIds: ['jan'],
    }),
  );
});

test('a mark set back to the recorded one is no change', () => {
  const record = createRecord({ mark: PRESENT });
  const [eva] = record.students;
  const draft = setDraftMark(setDraftMark(EMPTY_DRAFT, eva, ABSENT), eva, PRESENT);
  expect(hasChanges(pruneDraft(draft, record))).toBe(false);
});

test('a pending mark is shown over the recorded one', () => {
  const save = createSave(thirdLesson, { marks: [{ ...ABSENT, studentId: 'eva' }] });
  expect(getEvaMark(createRecord({ mark: PRESENT }), save)).toEqual(ABSENT);
});

test('a pending default is not shown over a recorded mark', () => {
  const save = createSave(thirdLesson, { defaultPresentIds: ['eva'] });
  expect(getEvaMark(createRecord({ mark: ABSENT }), save)).toEqual(ABSENT);
});

test('a pending absence in an earlier lesson offers the student as absent', () => {
  const save = createSave(firstLesson, { marks: [{ ...ABSENT, studentId: 'eva' }] });
  expect(getEvaMark(createRecord(), save)).toEqual(ABSENT);
});

test('a pending absence is not offered once the student attended a later lesson', () => {
  const previousLesson = { periodNumber: 2, periodLabel: '2', isAbsent: false };
  const save = createSave(firstLesson, { defaultAbsentIds: ['eva'] });
  expect(getEvaMark(createRecord({ previousLesson }), save)).toEqual(PRESENT);
});
