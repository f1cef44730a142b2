import { insertRows } from '@sis/server/db/expressions';
import type { Services } from '@sis/server/services';
import type { SampleSchool } from '../model.ts';
import { Random } from '../random.ts';

const TRIP_NOTES = { CZ: 'Exkurze do planetária', SK: 'Exkurzia do planetária' };
const TRIP_LAST_PERIOD = 4;

/** Adds the absence behind each generated substitution, and two absences that await cover. */
export async function loadCoverSamples(school: SampleSchool, { db }: Services): Promise<void> {
  const { changes, schoolDays, classes } = school.currentYear;
  const random = new Random(`${school.seed}:cover`);
  const defaults = {
    schoolId: school.id,
    teacherId: null,
    classId: null,
    fromPeriod: null,
    toPeriod: null,
    note: '',
  };
  const coveredAbsences = changes
    .filter(({ kind }) => kind === 'substitute')
    .map(({ entry: { course, period }, date }) => ({
      ...defaults,
      teacherId: course.teacher.id,
      fromDate: date,
      toDate: date,
      fromPeriod: period.number,
      toPeriod: period.number,
    }));
  await insertRows(db, 'coverAbsence', coveredAbsences).execute();

  const [firstDay, secondDay] = schoolDays.filter(({ date }) => date >= school.today);
  if (!firstDay || !secondDay) {
    return;
  }
  const involvedIds = changes.flatMap(({ entry, substituteTeacherId }) => [
    entry.course.teacher.id,
    substituteTeacherId,
  ]);
  const sickTeachers = random
    .shuffleItems(school.teachers.filter(({ id }) => !involvedIds.includes(id)))
    .slice(0, 1);
  await insertRows(db, 'coverAbsence', [
    ...sickTeachers.map(({ id }) => ({
      ...defaults,
      teacherId: id,
      fromDate: firstDay.date,
      toDate: secondDay.date,
    })),
    {
      ...defaults,
      classId: random.pickItem(classes).id,
      fromDate: secondDay.date,
      toDate: secondDay.date,
      toPeriod: TRIP_LAST_PERIOD,
      note: TRIP_NOTES[school.country],
    },
  ]).execute();
}
