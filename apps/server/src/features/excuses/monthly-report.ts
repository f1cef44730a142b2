import { createError } from '@sis/contract/errors';
import { downloadMonthlyAbsence } from '@sis/contract/excuses-absence';
import { getAbsenceRules } from '@sis/rules/absence-rules';
import type { IsoDate } from '@sis/rules/dates';
import { type PersonName, sortByName, sortByText } from '@sis/rules/names';
import { sql } from 'kysely';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import {
  type SheetColumn,
  type SheetRow,
  writeXlsx,
  XLSX_CONTENT_TYPE,
} from '../../xlsx/write-xlsx.ts';

/** Only Slovak schools have this report, and it is in their official language. */
const COLUMNS: SheetColumn[] = [
  { heading: 'Trieda', width: 10 },
  { heading: 'Priezvisko', width: 22 },
  { heading: 'Meno', width: 18 },
  { heading: 'Dátum narodenia', width: 17, type: 'date' },
  { heading: 'Ospravedlnené hodiny', width: 22 },
  { heading: 'Neospravedlnené hodiny', width: 24 },
  { heading: 'Spolu', width: 8 },
];

interface MonthlyTotals extends PersonName {
  className: string;
  birthDate: IsoDate | null;
  excusedHours: number;
  missedHours: number;
}

/** A student who changed class during `month` has one row, under the later class. */
async function listMonthlyTotals(
  { db, actor }: ActorContext,
  month: string,
  classId: string | undefined,
): Promise<MonthlyTotals[]> {
  const startDate = sql<IsoDate>`${`${month}-01`}::date`;
  const nextStartDate = sql<IsoDate>`(${startDate} + interval '1 month')::date`;
  const query = db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    // The policy of `user` leaves out students whose whole record the actor no longer sees.
    .innerJoin('user as student', 'student.id', 'enrollment.studentId')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('resolvedAttendance as attendance')
        .select([
          sql<number>`count(*) filter (where attendance.is_excused)`.as('excusedHours'),
          sql<number>`count(*)`.as('missedHours'),
        ])
        .whereRef('attendance.studentId', '=', 'student.id')
        .where(sql<boolean>`attendance.status = 'absent'`)
        .where('attendance.date', '>=', startDate)
        .where('attendance.date', '<', nextStartDate)
        .as('hours'),
    )
    .distinctOn('student.id')
    .select(['class.name as className', 'givenName', 'familyName', 'birthDate'])
    .select(['excusedHours', 'missedHours'])
    .where(
      sql<boolean>`daterange(valid_from, valid_to + 1) && daterange(${startDate}, ${nextStartDate})`,
    )
    .orderBy('student.id')
    .orderBy('enrollment.validFrom', 'desc');
  const students = await (classId ? query.where('class.id', '=', classId) : query).execute();
  return sortByText(
    sortByName(students, actor.country),
    ({ className }) => className,
    actor.country,
  );
}

function buildRow(totals: MonthlyTotals): SheetRow {
  const { className, familyName, givenName, birthDate, excusedHours, missedHours } = totals;
  return [
    className,
    familyName,
    givenName,
    birthDate,
    excusedHours,
    missedHours - excusedHours,
    missedHours,
  ];
}

export const downloadMonthlyAbsenceHandler = defineHandler(
  downloadMonthlyAbsence,
  async ({ date, classId }, context) => {
    const { role, homeroomClassIds, country } = context.actor;
    const hasAccess =
      role === 'admin' || (classId !== undefined && homeroomClassIds.includes(classId));
    if (!hasAccess || !getAbsenceRules(country).hasMonthlyReport) {
      throw createError('not_found');
    }
    const month = date.slice(0, 'YYYY-MM'.length);
    const rows = (await listMonthlyTotals(context, month, classId)).map(buildRow);
    return {
      fileName: `vymeskane-hodiny-${month}.xlsx`,
      contentType: XLSX_CONTENT_TYPE,
      content: await writeXlsx([{ name: month, columns: COLUMNS, rows }]),
    };
  },
);
