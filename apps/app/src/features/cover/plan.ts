import type { CoverDay, CoverDecision, CoverLesson } from '@sis/contract/cover';
import type { LessonKey } from '@sis/contract/lessons';
import { affectsLesson, findCoverIssue, needsDecision, rankSubstitutes } from '@sis/rules/cover';
import type { IsoDate } from '@sis/rules/dates';

interface Teacher {
  id: string;
  name: string;
}

export type Choice =
  | { action: 'cancel' }
  | { action: 'restore' }
  | { action: 'substitute'; teacher: Teacher }
  | { action: 'move'; teacher: Teacher; target: Pick<CoverLesson, 'date' | 'period' | 'rooms'> };

/** An unpublished decision. `lesson` is the lesson as it is published. */
export type DraftItem = Choice & { lesson: CoverLesson };

/** A day as it will be once the draft is published. */
export interface DayPlan extends CoverDay {
  /** The published lessons that the cover screen lists, each with its planned form. */
  rows: PlanRow[];
}

export interface PlanRow {
  published: CoverLesson;
  planned: CoverLesson;
  state: 'uncovered' | 'draft' | 'published' | 'recorded' | 'unchanged';
}

export function isSameLesson(left: LessonKey, right: LessonKey): boolean {
  return left.entryId === right.entryId && left.date === right.date;
}

export function hasCoverChange({ isCancelled, hasSubstitute }: CoverLesson): boolean {
  return isCancelled || hasSubstitute;
}

function assignTeacher(lesson: CoverLesson, { id, name }: Teacher): CoverLesson {
  const hasSubstitute = !lesson.regularTeachers.some((teacher) => teacher.id === id);
  return {
    ...lesson,
    teachers: [{ id, name, shortName: name }],
    hasSubstitute,
    isCancelled: false,
    movedTo: null,
  };
}

function applyChoice(lesson: CoverLesson, choice: Choice): CoverLesson {
  const regularLesson = {
    ...lesson,
    teachers: lesson.regularTeachers,
    hasSubstitute: false,
    isCancelled: false,
    movedTo: null,
  };
  switch (choice.action) {
    case 'restore':
      return regularLesson;
    case 'cancel':
      return { ...regularLesson, isCancelled: true };
    case 'substitute':
      return assignTeacher(lesson, choice.teacher);
    case 'move': {
      const { date, period } = choice.target;
      return { ...regularLesson, isCancelled: true, movedTo: { date, periodLabel: period.label } };
    }
  }
}

/** Lists the lessons that the draft's moves add. They have no entry yet, so their ids are made up. */
function listMoveTargets(draft: DraftItem[]): CoverLesson[] {
  return draft.flatMap((item, index) =>
    item.action === 'move'
      ? { ...assignTeacher(item.lesson, item.teacher), ...item.target, entryId: `move-${index}` }
      : [],
  );
}

function countCovers(lessons: CoverLesson[], teacherId: string, date: IsoDate): number {
  const month = date.slice(0, 'YYYY-MM'.length);
  return lessons.filter(
    (lesson) =>
      lesson.date.startsWith(month) && lesson.hasSubstitute && lesson.teachers[0]?.id === teacherId,
  ).length;
}

function getRowState(
  plannedDay: CoverDay,
  planned: CoverLesson,
  isDraft: boolean,
): PlanRow['state'] {
  if (needsDecision(plannedDay, planned)) {
    return 'uncovered';
  }
  if (isDraft) {
    return 'draft';
  }
  if (hasCoverChange(planned)) {
    return 'published';
  }
  return planned.isRecorded ? 'recorded' : 'unchanged';
}

export function planDay(day: CoverDay, date: IsoDate, draft: DraftItem[]): DayPlan {
  const pairs = day.lessons.map((published) => {
    const item = draft.find(({ lesson }) => isSameLesson(lesson, published));
    return { published, planned: item ? applyChoice(published, item) : published };
  });
  const moveTargets = listMoveTargets(draft);
  const oldLessons = draft.map(({ lesson }) => lesson);
  const newLessons = [...draft.map((item) => applyChoice(item.lesson, item)), ...moveTargets];
  const plannedDay = {
    absences: day.absences,
    lessons: [
      ...pairs.map(({ planned }) => planned),
      ...moveTargets.filter((lesson) => lesson.date === date),
    ],
    teachers: day.teachers.map((teacher) => ({
      ...teacher,
      coverCount:
        teacher.coverCount +
        countCovers(newLessons, teacher.id, date) -
        countCovers(oldLessons, teacher.id, date),
    })),
  };
  const rows = pairs
    .map((pair) => ({
      ...pair,
      state: getRowState(plannedDay, pair.planned, pair.planned !== pair.published),
    }))
    .filter(
      ({ published, planned }) =>
        planned !== published ||
        hasCoverChange(published) ||
        day.absences.some((absence) => affectsLesson(absence, published)),
    );
  return { ...plannedDay, rows };
}

export function replaceDraftItem(
  draft: DraftItem[],
  lesson: CoverLesson,
  choice: Choice,
): DraftItem[] {
  const otherItems = draft.filter((item) => !isSameLesson(item.lesson, lesson));
  const isUnchanged = choice.action === 'restore' && !hasCoverChange(lesson);
  return isUnchanged ? otherItems : [...otherItems, { ...choice, lesson }];
}

/**
 * Extends `draft` over the day's uncovered lessons. Those of absent classes are cancelled first,
 * which frees their teachers. A lesson for which nobody is free stays uncovered.
 */
export function suggestCover(day: CoverDay, date: IsoDate, draft: DraftItem[]): DraftItem[] {
  const initialPlan = planDay(day, date, draft);
  const uncoveredRows = initialPlan.rows.filter(({ state }) => state === 'uncovered');
  const isClassAbsent = ({ planned }: PlanRow): boolean =>
    findCoverIssue(initialPlan, planned) === 'classAbsent';
  let newDraft = draft;
  for (const { published } of uncoveredRows.filter(isClassAbsent)) {
    newDraft = replaceDraftItem(newDraft, published, { action: 'cancel' });
  }
  for (const { published } of uncoveredRows.filter((row) => !isClassAbsent(row))) {
    const plan = planDay(day, date, newDraft);
    const candidates = rankSubstitutes(plan, published, plan.teachers);
    // Someone without lessons may not be at school that day.
    const candidate = candidates.find(({ teachesThatDay }) => teachesThatDay) ?? candidates[0];
    if (candidate) {
      newDraft = replaceDraftItem(newDraft, published, {
        action: 'substitute',
        teacher: candidate.teacher,
      });
    }
  }
  return newDraft;
}

export function toDecision(item: DraftItem): CoverDecision {
  return {
    entryId: item.lesson.entryId,
    date: item.lesson.date,
    action: item.action,
    teacherId: 'teacher' in item ? item.teacher.id : undefined,
    target:
      item.action === 'move'
        ? {
            date: item.target.date,
            periodId: item.target.period.id,
            roomId: item.target.rooms[0]?.id ?? null,
          }
        : undefined,
  };
}
