import { createError } from '@sis/contract/errors';
import { getAbsenceNotices, listClassAbsenceWarnings } from '@sis/contract/excuses-absence';
import { sumHours } from '@sis/rules/absence';
import {
  findAbsenceToExcuse,
  getAbsenceRules,
  listAbsenceWarnings,
} from '@sis/rules/absence-rules';
import { sortByName } from '@sis/rules/names';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { defineHandler } from '../../http/handler.ts';
import { loadAbsenceRecords } from '../../system/excuses/absence-records.ts';
import { listSemesterStudents } from '../attendance/class-students.ts';

export const getAbsenceNoticesHandler = defineHandler(
  getAbsenceNotices,
  async ({ studentId, semesterId }, context) => {
    const { actor } = context;
    if (!canSeeWholeRecord(actor, studentId)) {
      throw createError('not_found');
    }
    const [record] = await loadAbsenceRecords(context, semesterId, [studentId]);
    if (!record) {
      throw createError('not_found');
    }
    return {
      warnings: listAbsenceWarnings(actor.country, record),
      pendingHours: sumHours(record.semesterDays, 'pendingHours'),
      absenceToExcuse: findAbsenceToExcuse(actor.country, record.semesterDays, actor.today) ?? null,
    };
  },
);

export const listClassAbsenceWarningsHandler = defineHandler(
  listClassAbsenceWarnings,
  async ({ classId, semesterId }, context) => {
    const { actor } = context;
    const studentIds = (await listSemesterStudents(context, classId, semesterId))
      .map(({ id }) => id)
      .filter((id) => canSeeWholeRecord(actor, id));
    const { listStatutoryWarnings } = getAbsenceRules(actor.country);
    const students = (await loadAbsenceRecords(context, semesterId, studentIds))
      .map((record) => ({ ...record, warnings: listStatutoryWarnings(record) }))
      .filter(({ warnings }) => warnings.length > 0);
    return { students: sortByName(students, actor.country) };
  },
);
