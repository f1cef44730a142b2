import type { AbsenceWarning as NotifiedWarning } from '@sis/contract/notifications';
import type { AbsenceWarning, WarningKind } from '@sis/rules/absence';
import { listAbsenceWarnings } from '@sis/rules/absence-rules';
import type { IsoDate } from '@sis/rules/dates';
import { isAdult } from '@sis/rules/excuses';
import { getSchoolTime } from '@sis/rules/local-time';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { ActorContext } from '../../http/handler.ts';
import type { Job } from '../../jobs/job.ts';
import {
  dequeueAbsenceChecks,
  enqueueAbsenceCheck,
  listUncheckedSemesters,
  type UncheckedSemester,
} from '../../system/excuses/absence-checks.ts';
import {
  loadAbsenceRecords,
  type StudentAbsenceRecord,
} from '../../system/excuses/absence-records.ts';
import type { NotificationRequest } from '../../system/notifications/insert-notifications.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';

const NOTIFIED_WARNINGS: Record<WarningKind, NotifiedWarning> = {
  threshold: 'threshold',
  monthly: 'monthly',
  yearly: 'yearly',
  doctorNoteDays: 'doctorNote',
  doctorNoteHours: 'doctorNote',
};

function buildNotificationRequest(
  { id: studentId, birthDate, schoolYearId }: StudentAbsenceRecord,
  { kind, count, fromDate }: AbsenceWarning,
  semesterId: string,
  today: IsoDate,
): NotificationRequest {
  const warning = NOTIFIED_WARNINGS[kind];
  const isAboutUnexcusedHours = warning !== 'doctorNote';
  const intervalKey = fromDate ?? (kind === 'yearly' ? schoolYearId : semesterId);
  return {
    audience: {
      userIds: isAdult(birthDate, today) ? [studentId] : [],
      parentsOf: [studentId],
      classTeachersOf: [studentId],
      roles: isAboutUnexcusedHours ? ['admin'] : [],
    },
    content: {
      kind: 'absenceWarning',
      studentId,
      warning,
      lessonCount: isAboutUnexcusedHours ? count : undefined,
    },
    dedupeKey: `absence-warning:${studentId}:${kind}:${intervalKey}`,
  };
}

async function checkSemester(db: Database, semester: UncheckedSemester, now: Date): Promise<void> {
  const { schoolId, semesterId, country } = semester;
  const today = getSchoolTime(now, country).date;
  const actor = { schoolId, today, userId: null };
  const studentIds = await dequeueAbsenceChecks(db, semester);
  const records = await loadAbsenceRecords({ db, actor }, semesterId, studentIds);
  const requests = records.flatMap((record) =>
    listAbsenceWarnings(country, record).map((warning) =>
      buildNotificationRequest(record, warning, semesterId, today),
    ),
  );
  await createNotificationsInBulk({ db, actor, now }, requests);
}

/** Reads committed saves, so that two concurrent ones cannot each miss the other's absence. */
export const checkAbsencesJob: Job<unknown> = {
  name: 'check_absences',
  schedule: '* * * * *',
  maxAttempts: 1,
  async run(_payload, { db, clock }) {
    // One school's failure must not keep the warnings of the others back.
    const errors: unknown[] = [];
    for (const semester of await listUncheckedSemesters(db)) {
      try {
        await runInTransaction(db, (transaction) => checkSemester(transaction, semester, clock()));
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  },
};

/** Checks every current student in the current semester, unless that is closed. */
export async function enqueueSchoolAbsenceCheck(
  context: Pick<ActorContext, 'db' | 'actor'>,
): Promise<void> {
  const { db, actor } = context;
  const semester = await db
    .selectFrom('semester')
    .select('id')
    .where('state', '=', 'open')
    .where('startDate', '<=', actor.today)
    .where('endDate', '>=', actor.today)
    .executeTakeFirst();
  if (!semester) {
    return;
  }
  const enrollments = await db
    .selectFrom('enrollment')
    .select('studentId')
    .where(isRowValidOn('enrollment', actor.today))
    .execute();
  const studentIds = enrollments.map(({ studentId }) => studentId);
  await enqueueAbsenceCheck(context, semester.id, studentIds);
}
