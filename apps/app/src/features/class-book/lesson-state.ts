import {
  type ClassBookLesson,
  type ClassBookStudent,
  isSameMark,
  type LessonSave,
  type Mark,
  type RecordedStatus,
} from '@sis/contract/class-book';
import { getLessonId, type LessonKey, type ResolvedLesson } from '@sis/contract/lessons';

/** What the teacher has changed and not yet saved. */
export type LessonDraft = Pick<LessonSave, 'topic' | 'number' | 'marks'>;

export function getDraftKey(key: LessonKey): string {
  return `class-book:${getLessonId(key)}`;
}

export function filterLessonSaves(saves: LessonSave[], key: LessonKey): LessonSave[] {
  return saves.filter((save) => getLessonId(save) === getLessonId(key));
}

function findEditedMark({ marks }: LessonDraft, studentId: string): Mark | undefined {
  const edit = marks.find((mark) => mark.studentId === studentId);
  return edit && { status: edit.status, lateMinutes: edit.lateMinutes };
}

function findDefaultMark(save: LessonSave, studentId: string): Mark | null {
  if (save.defaultAbsentIds.includes(studentId)) {
    return { status: 'absent', lateMinutes: null };
  }
  return save.defaultPresentIds.includes(studentId)
    ? { status: 'present', lateMinutes: null }
    : null;
}

function applySavesToMark(
  storedMark: Mark | null,
  studentId: string,
  saves: LessonSave[],
): Mark | null {
  return saves.reduce(
    (mark, save) => findEditedMark(save, studentId) ?? mark ?? findDefaultMark(save, studentId),
    storedMark,
  );
}

/** `earlierLessons` are in period order. */
function findPreviousLesson(
  student: ClassBookStudent,
  earlierLessons: ResolvedLesson[],
  saves: LessonSave[],
): ClassBookStudent['previousLesson'] {
  let { previousLesson } = student;
  for (const lesson of earlierLessons) {
    const mark = applySavesToMark(null, student.id, filterLessonSaves(saves, lesson));
    const { number, label } = lesson.period;
    if (mark && number >= (previousLesson?.periodNumber ?? 0)) {
      previousLesson = {
        periodNumber: number,
        periodLabel: label,
        isAbsent: mark.status === 'absent',
      };
    }
  }
  return previousLesson;
}

/** Returns `record` as it will be once the server has `pendingSaves`, which may be of any lesson. */
export function applyPendingSaves(
  record: ClassBookLesson,
  pendingSaves: LessonSave[],
  weekLessons: ResolvedLesson[],
): ClassBookLesson {
  const { lesson } = record;
  const saves = filterLessonSaves(pendingSaves, lesson);
  const earlierLessons = weekLessons.filter(
    ({ date, period, isCancelled }) =>
      date === lesson.date && period.number < lesson.period.number && !isCancelled,
  );
  return {
    ...record,
    isRecorded: record.isRecorded || saves.length > 0,
    topic: saves.reduce((topic, save) => save.topic ?? topic, record.topic),
    number: saves.reduce(
      (number, save) => (save.number === undefined ? number : save.number),
      record.number,
    ),
    students: record.students.map((student) => ({
      ...student,
      mark: applySavesToMark(student.mark, student.id, saves),
      previousLesson: findPreviousLesson(student, earlierLessons, pendingSaves),
    })),
  };
}

function getOfferedStatus({ excusedUntil, previousLesson }: ClassBookStudent): RecordedStatus {
  return excusedUntil !== null || previousLesson?.isAbsent ? 'absent' : 'present';
}

export function getDisplayedMark(student: ClassBookStudent, draft: LessonDraft): Mark {
  return (
    findEditedMark(draft, student.id) ??
    student.mark ?? { status: getOfferedStatus(student), lateMinutes: null }
  );
}

export function setDraftMark(
  draft: LessonDraft,
  student: ClassBookStudent,
  mark: Mark,
): LessonDraft {
  const otherMarks = draft.marks.filter(({ studentId }) => studentId !== student.id);
  return {
    ...draft,
    marks: [...otherMarks, { ...mark, studentId: student.id, seen: student.mark }],
  };
}

/** Drops what `record` already holds, and the marks of students who have left its roster. */
export function pruneDraft(draft: LessonDraft, record: ClassBookLesson): LessonDraft {
  return {
    topic: draft.topic === record.topic ? undefined : draft.topic,
    // Until the lesson is recorded its number is only a proposal, which a typed number confirms.
    number: record.isRecorded && draft.number === record.number ? undefined : draft.number,
    marks: draft.marks.filter((edit) =>
      record.students.some(({ id, mark }) => id === edit.studentId && !isSameMark(mark, edit)),
    ),
  };
}

export function hasChanges({ topic, number, marks }: LessonDraft): boolean {
  return topic !== undefined || number !== undefined || marks.length > 0;
}

export function buildSave(
  { lesson, students, canRecord, topic }: ClassBookLesson,
  draft: LessonDraft,
): LessonSave {
  const untouchedStudents = students.filter(
    ({ id, mark }) => canRecord && !mark && !findEditedMark(draft, id),
  );
  const listOfferedIds = (status: RecordedStatus): string[] =>
    untouchedStudents.filter((student) => getOfferedStatus(student) === status).map(({ id }) => id);
  return {
    ...draft,
    ...(draft.topic !== undefined && { seenTopic: topic }),
    entryId: lesson.entryId,
    date: lesson.date,
    defaultPresentIds: listOfferedIds('present'),
    defaultAbsentIds: listOfferedIds('absent'),
  };
}
