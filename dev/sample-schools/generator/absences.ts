import { groupBy } from '@sis/rules/collections';
import { addDays } from '@sis/rules/dates';
import type {
  SampleAbsence,
  SampleClass,
  SampleLesson,
  SampleMark,
  SampleStudent,
  SchoolDay,
} from '../model.ts';
import { getItem } from '../random.ts';
import type { YearContext } from './context.ts';

const DAILY_ILLNESS_RATE = 0.013;
const DAILY_APPOINTMENT_RATE = 0.01;
const DAILY_TRUANCY_RATE = 0.03;
const APPOINTMENT_LAST_PERIOD = 2;
/** Absences that ended within this many days have no approved excuse yet. */
const EXCUSE_DELAY_DAYS = 4;
const LATE_RATE = 0.01;
const PERSONA_LATE_RATE = 0.04;

type Cause = SampleAbsence['cause'];

function drawCause({ random }: YearContext, isTruant: boolean): Cause | undefined {
  if (random.nextBoolean(DAILY_ILLNESS_RATE)) {
    return 'illness';
  }
  if (random.nextBoolean(DAILY_APPOINTMENT_RATE)) {
    return 'appointment';
  }
  return isTruant && random.nextBoolean(DAILY_TRUANCY_RATE) ? 'truancy' : undefined;
}

/** The student persona has two illnesses a semester, and an appointment on its last day but one. */
function getPersonaCause(dayIndex: number, dayCount: number): Cause | undefined {
  const causesByDaysLeft: Record<number, Cause> = {
    2: 'appointment',
    14: 'illness',
    50: 'illness',
  };
  return causesByDaysLeft[dayCount - dayIndex];
}

/** `days` are the school days of one semester up to today. */
function generateStudentAbsences(
  context: YearContext,
  student: SampleStudent,
  days: SchoolDay[],
  isTruant: boolean,
): SampleAbsence[] {
  const { people, today, random } = context;
  const lastExcusedDate = addDays(today, -EXCUSE_DELAY_DAYS);
  const absences: SampleAbsence[] = [];
  for (let dayIndex = 0; dayIndex < days.length; dayIndex++) {
    const cause =
      student === people.personas.student
        ? getPersonaCause(dayIndex, days.length)
        : drawCause(context, isTruant);
    if (cause) {
      const dayCount = cause === 'illness' ? random.nextInteger(2, 6) : 1;
      const { date: fromDate, semesterId } = getItem(days, dayIndex);
      const toDate = getItem(days.slice(dayIndex, dayIndex + dayCount), -1).date;
      absences.push({
        id: random.nextId(),
        student,
        semesterId,
        cause,
        fromDate,
        toDate,
        toPeriod: cause === 'appointment' ? APPOINTMENT_LAST_PERIOD : null,
        isExcused: cause !== 'truancy' && toDate <= lastExcusedDate,
      });
      dayIndex += dayCount;
    }
  }
  return absences;
}

/** The weakest student of the personas' class and of every third class also plays truant. */
export function generateAbsences(context: YearContext, classes: SampleClass[]): SampleAbsence[] {
  const { calendar, people, today } = context;
  const daysBySemester = groupBy(
    calendar.schoolDays.filter(({ date }) => date <= today),
    ({ semesterId }) => semesterId,
  );
  return classes.flatMap(({ students }, classIndex) => {
    const hasTruant = students.includes(people.personas.student) || classIndex % 3 === 2;
    const worstMeanGrade = Math.max(...students.map(({ meanGrade }) => meanGrade));
    return students.flatMap((student) => {
      const isTruant = hasTruant && student.meanGrade === worstMeanGrade;
      return [...daysBySemester.values()].flatMap((days) =>
        generateStudentAbsences(context, student, days, isTruant),
      );
    });
  });
}

function coversLesson(
  { fromDate, toDate, toPeriod }: SampleAbsence,
  { date, entry }: SampleLesson,
): boolean {
  return fromDate <= date && date <= toDate && entry.period.number <= (toPeriod ?? Infinity);
}

export function generateMarks(
  { calendar, people, random }: YearContext,
  lessons: SampleLesson[],
  absences: SampleAbsence[],
): SampleMark[] {
  const absencesByStudent = groupBy(absences, ({ student }) => student);
  const marks: SampleMark[] = [];
  for (const lesson of lessons.filter(({ isRecorded }) => isRecorded)) {
    const isFirstPeriod = lesson.entry.period === calendar.periods[0];
    for (const student of lesson.entry.course.students) {
      const studentId = student.id;
      const lateRate = student === people.personas.student ? PERSONA_LATE_RATE : LATE_RATE;
      if (absencesByStudent.get(student)?.some((absence) => coversLesson(absence, lesson))) {
        marks.push({ lesson, studentId, status: 'absent', lateMinutes: null });
      } else if (isFirstPeriod && random.nextBoolean(lateRate)) {
        marks.push({ lesson, studentId, status: 'late', lateMinutes: random.nextInteger(2, 15) });
      }
    }
  }
  return marks;
}
