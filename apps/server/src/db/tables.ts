import type { Kysely, Selectable } from 'kysely';
import type { DB } from './tables.generated.ts';

/** The catalogue reports every column of a view as nullable. This lists those that really are. */
type View<Row, NullableColumn extends keyof Selectable<Row> = never> = {
  [Column in keyof Selectable<Row>]: Column extends NullableColumn
    ? Selectable<Row>[Column]
    : NonNullable<Selectable<Row>[Column]>;
};

interface Views {
  announcementAudience: View<DB['announcementAudience'], 'validTo'>;
  classMember: View<DB['classMember'], 'validTo'>;
  contact: View<DB['contact']>;
  courseLabel: View<DB['courseLabel']>;
  courseStudent: View<DB['courseStudent'], 'validTo'>;
  namedMessage: View<DB['namedMessage']>;
  namedParticipant: View<DB['namedParticipant'], 'confirmedAt'>;
  reportedMessage: View<DB['reportedMessage'], 'resolvedAt'>;
  resolvedAttendance: View<DB['resolvedAttendance'], 'lateMinutes'>;
  resolvedPlannedTest: View<
    DB['resolvedPlannedTest'],
    'assessmentId' | 'periodId' | 'plannedPeriodId'
  >;
  userDirectory: View<DB['userDirectory'], 'shortCode'>;
}

export interface Tables extends Omit<DB, keyof Views>, Views {}
export type TableName = keyof Tables;
export type Database = Kysely<Tables>;

export const SCHEMA_NAME = 'sis';

export function toSnakeCase(identifier: string): string {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
