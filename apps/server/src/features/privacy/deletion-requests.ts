import type { DeletionRequest } from '@sis/contract/privacy';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { getSchoolTime } from '@sis/rules/local-time';
import type { Actor } from '../../access/actor.ts';
import type { ActorContext } from '../../http/handler.ts';
import { isRowValidSince } from '../../db/dated-rows.ts';

export function getNotificationKey(requestId: string): string {
  return `deletion:${requestId}`;
}

export function getSchoolDate({ country }: Actor, instant: Date): IsoDate {
  return getSchoolTime(instant, country).date;
}

/** Lists the school's requests, or only `requestId`. The actor must be an admin. */
export async function listRequests(
  { db, actor }: ActorContext,
  requestId?: string,
): Promise<DeletionRequest[]> {
  const runningYearIds = db
    .selectFrom('schoolYear')
    .select('schoolYear.id')
    .where('endDate', '>=', actor.today);
  const studentIds = db
    .selectFrom('enrollment')
    .select('studentId')
    .where(isRowValidSince('enrollment', addDays(actor.today, 1)));
  const courseTeacherIds = db
    .selectFrom('courseTeacher')
    .innerJoin('course', 'course.id', 'courseTeacher.courseId')
    .select('teacherId')
    .where('course.schoolYearId', 'in', runningYearIds)
    .where(isRowValidSince('courseTeacher', actor.today));
  const classTeacherIds = db
    .selectFrom('class')
    .select('classTeacherId')
    .where('classTeacherId', 'is not', null)
    .where('class.schoolYearId', 'in', runningYearIds);
  const query = db
    .selectFrom('deletionRequest as request')
    .innerJoin('userDirectory as person', 'person.id', 'request.requestedBy')
    .leftJoin('userDirectory as decider', 'decider.id', 'request.decidedBy')
    .select(['request.id', 'state', 'requestedAt', 'rejectReason', 'person.role'])
    .select(['person.displayName as name', 'decider.displayName as deciderName'])
    .select((eb) =>
      eb('person.id', 'in', studentIds)
        .or('person.id', 'in', courseTeacherIds)
        .or('person.id', 'in', classTeacherIds)
        .$castTo<boolean>()
        .as('isStillAtSchool'),
    )
    .orderBy('requestedAt');
  const requests = await (requestId ? query.where('request.id', '=', requestId) : query).execute();
  return requests.map((request) => ({
    ...request,
    requestDate: getSchoolDate(actor, request.requestedAt),
  }));
}
