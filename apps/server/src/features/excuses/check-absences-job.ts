import type { AbsenceWarning as NotifiedWarning } from '@sis/contract/notifications';
import type { AbsenceWarning, WarningKind } from '@sis/rules/absence';
import { listAbsenceWarnings } from '@sis/rules/absence-rules';
import type { Country } from '@sis/rules/country';
import type { IsoDate } from '@sis/rules/dates';
import { isAdult } from '@sis/rules/excuses';
import { getSchoolTime } from '@sis/rules/local-time';
import { isRowValidOn } from '../../db/expressions.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { ActorContext } from '../../http/handler.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import {
  loadAbsenceRecords,
  type StudentAbsenceRecord,
} from '../../system/excuses/absence-records.ts';
import type { NotificationRequest } from '../../system/notifications/insert-notifications.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';

interface AbsenceCheck {
  schoolId: string;
  country: Country;
  semesterId: string;
  studentIds: string[];
}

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

/** Runs after the commit, so that two concurrent saves cannot each miss the other's absence. */
export const checkAbsencesJob: Job<AbsenceCheck> = {
  name: 'check_absences',
  async run({ schoolId, country, semesterId, studentIds }, { db, clock }) {
    const now = clock();
    const today = getSchoolTime(now, country).date;
    const actor = { schoolId, today, userId: null };
    const records = await loadAbsenceRecords({ db, actor }, semesterId, studentIds);
    const requests = records.flatMap((record) =>
      listAbsenceWarnings(country, record).map((warning) =>
        buildNotificationRequest(record, warning, semesterId, today),
      ),
    );
    if (requests.length > 0) {
      await runInTransaction(db, (transaction) =>
        createNotificationsInBulk({ db: transaction, actor, now }, requests),
      );
    }
  },
};

/** Call it when the unexcused hours of `studentIds` may have risen. Each warning is sent once. */
export async function enqueueAbsenceCheck(
  { db, actor: { schoolId, country } }: Pick<ActorContext, 'db' | 'actor'>,
  semesterId: string,
  studentIds: string[],
): Promise<void> {
  if (studentIds.length > 0) {
    await enqueueJob(db, checkAbsencesJob, { schoolId, country, semesterId, studentIds });
  }
}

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
