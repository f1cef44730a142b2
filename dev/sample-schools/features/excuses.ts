import type { Country } from '@sis/rules/country';
import { getCountryRules } from '@sis/rules/country-rules';
import { countDaysBetween, type IsoDate } from '@sis/rules/dates';
import { isAdult } from '@sis/rules/excuses';
import { getInstant } from '@sis/rules/instants';
import type { Tables } from '@sis/server/db/tables';
import type { Services } from '@sis/server/services';
import type { Insertable } from 'kysely';
import type { SampleAbsence, SampleSchool, SampleTeacher } from '../model.ts';
import { getItem, Random } from '../random.ts';
import { bindSchoolInsert } from '../storage/insert-school-rows.ts';

type ExcuseRow = Omit<Insertable<Tables['excuse']>, 'schoolId'>;

const PAPER_RATE = 0.15;
const TRUANCY_EXCUSE_RATE = 0.4;

const REASONS: Record<Country, Record<SampleAbsence['cause'], string[]>> = {
  CZ: {
    illness: ['Nemoc', 'Nemoc, horečka a kašel', 'Nemoc, střevní viróza', 'Angína'],
    appointment: ['Návštěva lékaře', 'Návštěva lékaře, kontrola rovnátek', 'Očkování'],
    truancy: ['Rodinné důvody'],
  },
  SK: {
    illness: ['Choroba', 'Choroba, horúčka a kašeľ', 'Choroba, črevná viróza', 'Angína'],
    appointment: ['Návšteva lekára', 'Návšteva lekára, kontrola u zubára', 'Očkovanie'],
    truancy: ['Rodinné dôvody'],
  },
};

const REJECT_REASONS: Record<Country, string> = {
  CZ: 'O uvolnění z rodinných důvodů je třeba požádat předem.',
  SK: 'O uvoľnenie z rodinných dôvodov treba požiadať vopred.',
};

/** Returns nothing for an absence that the family has not excused. */
function buildExcuse(
  school: SampleSchool,
  classTeacher: SampleTeacher,
  absence: SampleAbsence,
): ExcuseRow[] {
  const { country, now, today } = school;
  const { id, student, cause, fromDate, toDate, toPeriod, isExcused } = absence;
  const random = new Random(`${school.seed}:excuses:${id}`);
  const submitter = isAdult(student.birthDate, fromDate) ? student : student.parents[0];
  const isRejected = cause === 'truancy';
  const isSubmitted =
    !isRejected || (countDaysBetween(toDate, today) > 0 && random.nextBoolean(TRUANCY_EXCUSE_RATE));
  // The student persona's latest absence is left for their parent to excuse.
  if (!isExcused && (!submitter || !isSubmitted || student === school.personas.student)) {
    return [];
  }

  function getPastInstant(date: IsoDate, time: string): Date {
    const instant = getInstant({ date, time }, getCountryRules(country).timeZone);
    return instant < now ? instant : now;
  }

  const reasons = REASONS[country][cause];
  const isPaper =
    !submitter ||
    (isExcused && (random.nextBoolean(PAPER_RATE) || countDaysBetween(fromDate, toDate) >= 7));
  const decidedState = isRejected ? 'rejected' : 'approved';
  const isDecided = isExcused || isRejected;
  const decidedAt = getPastInstant(toDate, '14:20');
  return [
    {
      id,
      studentId: student.id,
      fromDate,
      toDate,
      toPeriod,
      reason: getItem(random.shuffleItems(reasons), 0),
      isPaper,
      hasDoctorNote: isPaper,
      submittedBy: isPaper ? classTeacher.id : submitter.id,
      submittedAt: isPaper
        ? decidedAt
        : getPastInstant(fromDate, `07:${random.nextInteger(10, 50)}`),
      state: isDecided ? decidedState : 'pending',
      decidedBy: isDecided ? classTeacher.id : null,
      decidedAt: isDecided ? decidedAt : null,
      rejectReason: isRejected ? REJECT_REASONS[country] : null,
    },
  ];
}

/** Each excuse has the id of its absence, as the absence's excused range does. */
export async function loadExcuseSamples(school: SampleSchool, { db }: Services): Promise<void> {
  const { classes, absences } = school.currentYear;
  const excuses = classes.flatMap(({ classTeacher, students }) =>
    absences
      .filter(({ student }) => students.includes(student))
      .flatMap((absence) => buildExcuse(school, classTeacher, absence)),
  );
  await bindSchoolInsert(db, school.id)('excuse', [...excuses, ...buildUpcomingExcuses(school)]);
  await db
    .updateTable('excusedRange')
    .set((eb) => ({ excuseId: eb.ref('id') }))
    .where('schoolId', '=', school.id)
    .where('id', 'in', db.selectFrom('excuse').select('id').where('schoolId', '=', school.id))
    .execute();
}

/** Two appointments on the next school day keep the class teacher persona's queue from being empty. */
function buildUpcomingExcuses(school: SampleSchool): ExcuseRow[] {
  const { personas, currentYear, today } = school;
  const nextDay = currentYear.schoolDays.find(({ date }) => date > today);
  const personaClass = currentYear.classes.find(({ students }) =>
    students.includes(personas.student),
  );
  if (!nextDay || !personaClass) {
    return [];
  }
  const random = new Random(`${school.seed}:upcoming-excuses`);
  const classmates = personaClass.students.filter((student) => student !== personas.student);
  return classmates.slice(0, 2).flatMap((student) =>
    buildExcuse(school, personaClass.classTeacher, {
      id: random.nextId(),
      student,
      semesterId: nextDay.semesterId,
      cause: 'appointment',
      fromDate: nextDay.date,
      toDate: nextDay.date,
      toPeriod: 2,
      isExcused: false,
    }),
  );
}
