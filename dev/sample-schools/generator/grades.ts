import { groupBy } from '@sis/rules/collections';
import type {
  SampleAssessment,
  SampleCourse,
  SampleGrade,
  SampleLesson,
  SampleMark,
} from '../model.ts';
import type { AssessmentKind } from '../profiles/profile.ts';
import { getItem, type Random } from '../random.ts';
import type { YearContext } from './context.ts';

const MIN_ASSESSMENT_COUNT = 2;
const MAX_ASSESSMENT_COUNT = 9;
const LESSONS_PER_ASSESSMENT = 16;
const NOTE_RATE = 0.12;
const PRACTICAL_KIND: AssessmentKind = { type: 'other', weight: 2 };

/** The share of the maximum points that earns each grade. */
const GRADE_BANDS = [
  { value: '1', minShare: 0.9, maxShare: 1, noteKind: 'good' },
  { value: '2', minShare: 0.75, maxShare: 0.84, noteKind: null },
  { value: '3', minShare: 0.5, maxShare: 0.72, noteKind: null },
  { value: '4', minShare: 0.3, maxShare: 0.44, noteKind: 'poor' },
  { value: '5', minShare: 0.05, maxShare: 0.24, noteKind: 'poor' },
] as const;

function generateResult(
  { profile, random }: YearContext,
  meanGrade: number,
  { maxPoints }: AssessmentKind,
): Pick<SampleGrade, 'value' | 'points' | 'note'> {
  const grade = Math.round(meanGrade + random.nextFloat(-0.8, 0.8) + random.nextFloat(-0.7, 0.7));
  const band = getItem(GRADE_BANDS, Math.min(Math.max(grade, 1), GRADE_BANDS.length) - 1);
  const notes = band.noteKind && profile.vocabulary.gradeNotes[band.noteKind];
  return {
    value: band.value,
    points: maxPoints
      ? Math.round(maxPoints * random.nextFloat(band.minShare, band.maxShare))
      : null,
    note: notes && random.nextBoolean(NOTE_RATE) ? random.pickItem(notes) : '',
  };
}

/** Splits `lessons` into `spanCount` equal spans and picks a lesson from each. */
function pickSpreadLessons(
  lessons: SampleLesson[],
  spanCount: number,
  random: Random,
): SampleLesson[] {
  return Array.from({ length: spanCount }, (_, index) =>
    getItem(
      lessons,
      Math.floor(((index + random.nextFloat(0.2, 0.9)) / spanCount) * lessons.length),
    ),
  );
}

/** `lessons` are those of one course in one semester. */
function pickAssessedLessons(
  { profile, now, random }: YearContext,
  lessons: SampleLesson[],
): SampleLesson[] {
  const hasEnded = ({ endsAt }: SampleLesson): boolean => endsAt <= now;
  if (profile.assessmentsPerSemester) {
    return pickSpreadLessons(lessons.filter(hasEnded), profile.assessmentsPerSemester, random);
  }
  const plannedCount = MIN_ASSESSMENT_COUNT + Math.round(lessons.length / LESSONS_PER_ASSESSMENT);
  return pickSpreadLessons(lessons, Math.min(plannedCount, MAX_ASSESSMENT_COUNT), random).filter(
    hasEnded,
  );
}

function generateCourseAssessments(
  context: YearContext,
  { students, syllabus }: SampleCourse,
  lessons: SampleLesson[],
  absentMarksByLesson: Map<SampleLesson, SampleMark[]>,
): SampleAssessment[] {
  const { profile, random } = context;
  const kinds = syllabus.isPractical ? [PRACTICAL_KIND] : profile.assessmentKinds;
  const abilities = students.map(({ id, meanGrade }) => ({
    studentId: id,
    meanGrade: (syllabus.isPractical ? meanGrade / 2 : meanGrade) + random.nextFloat(-0.6, 0.6),
  }));

  return [...groupBy(lessons, ({ semesterId }) => semesterId).values()]
    .flatMap((semesterLessons) => pickAssessedLessons(context, semesterLessons))
    .map((lesson, index) => {
      const kind = getItem(kinds, index % kinds.length);
      const absentIds = new Set(absentMarksByLesson.get(lesson)?.map(({ studentId }) => studentId));
      const gradedAbilities = kind.studentShare
        ? random
            .shuffleItems(abilities.filter(({ studentId }) => !absentIds.has(studentId)))
            .slice(0, Math.ceil(abilities.length * kind.studentShare))
        : abilities;
      return {
        id: random.nextId(),
        lesson,
        title: kind.title ?? lesson.unit,
        type: kind.type,
        weight: kind.weight,
        maxPoints: kind.maxPoints ?? null,
        grades: gradedAbilities.map(({ studentId, meanGrade }) => ({
          id: random.nextId(),
          studentId,
          ...(absentIds.has(studentId)
            ? { value: 'missed' as const, points: null, note: '' }
            : generateResult(context, meanGrade, kind)),
        })),
      };
    });
}

export function generateAssessments(
  context: YearContext,
  lessons: SampleLesson[],
  marks: SampleMark[],
): SampleAssessment[] {
  const absentMarksByLesson = groupBy(
    marks.filter(({ status }) => status === 'absent'),
    ({ lesson }) => lesson,
  );
  return [...groupBy(lessons, ({ entry }) => entry.course)].flatMap(([course, courseLessons]) =>
    generateCourseAssessments(context, course, courseLessons, absentMarksByLesson),
  );
}
