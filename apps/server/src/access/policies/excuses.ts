import { ADULT_AGE_YEARS } from '@sis/rules/excuses';
import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  grantToEveryRole,
  hasAccessToRelatedRow,
  isActor,
  isOwnFileOrNull,
  isOwnStudent,
  wholeSchool,
} from '../predicates.ts';

/** A reason is often health data. Having submitted it gives no access once the link has ended. */
const excuseReaders: Grants<'studentId'> = {
  ...grantToEveryRole(isOwnStudent('studentId')),
  admin: wholeSchool,
};

export const isReadableExcuseFile: Predicate<'id'> = hasAccessToRelatedRow({
  table: 'excuse',
  grants: excuseReaders,
  column: 'id',
  relatedColumn: 'fileId',
});

export const isActorAdult: Predicate<never> = (_row, actor) => sql`
  exists (
    select from sis.user adult
    where adult.school_id = ${actor.schoolId} and adult.id = ${actor.userId}
      and adult.birth_date <= ${actor.today}::date - make_interval(years => ${ADULT_AGE_YEARS}))`;

const hasOwnFileOrNone = isOwnFileOrNull('fileId');

const isUndecided: Predicate<'state'> = (row) => sql`${row('state')} in ('pending', 'withdrawn')`;

const isOwnRequest = allOf<'submittedBy' | 'studentId' | 'state'>(
  isActor('submittedBy'),
  isOwnStudent('studentId'),
  isUndecided,
);

const DECISION_COLUMNS = ['state', 'decidedBy', 'decidedAt', 'rejectReason'] as const;

export const excusePolicies = {
  excuse: {
    select: excuseReaders,
    insert: {
      admin: allOf(isActor('submittedBy'), hasOwnFileOrNone),
      teacher: allOf(isActor('submittedBy'), isOwnStudent('studentId'), hasOwnFileOrNone),
      student: allOf(isOwnRequest, hasOwnFileOrNone, isActorAdult),
      parent: allOf(isOwnRequest, hasOwnFileOrNone),
    },
    update: { ...excuseReaders, student: isOwnRequest, parent: isOwnRequest },
    delete: {},
    updatableColumns: {
      admin: DECISION_COLUMNS,
      teacher: DECISION_COLUMNS,
      student: ['state'],
      parent: ['state'],
    },
  },
  absenceCheck: null,
} satisfies Partial<Policies>;
