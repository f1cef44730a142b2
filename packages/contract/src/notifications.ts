import type { IsoDate } from '@sis/rules/dates';

export type AbsenceWarning = 'threshold' | 'monthly' | 'yearly' | 'doctorNote';

export type TimetableChangeType =
  'cancelled' | 'substitute' | 'room' | 'added' | 'restored' | 'permanent';

/** What a notification stores. Names of people and values of grades are joined on read. */
export type NotificationContent =
  /** `title` is the name of a group or an announcement, never the text of a message. */
  | { kind: 'message'; conversationId: string; title?: string | null }
  | { kind: 'messageReported' }
  | { kind: 'grade'; gradeId: string; studentId: string }
  | { kind: 'absence'; studentId: string; date: IsoDate }
  | { kind: 'absenceWarning'; studentId: string; warning: AbsenceWarning; lessonCount?: number }
  | { kind: 'timetableChange'; change: TimetableChangeType; date: IsoDate; subjectName?: string }
  | { kind: 'assignment'; assignmentId: string; title: string }
  | { kind: 'assignmentReminder'; assignmentId: string; title: string }
  | { kind: 'excuseSubmitted'; excuseId: string; studentId: string }
  | {
      kind: 'excuseDecided';
      excuseId: string;
      studentId: string;
      decision: 'approved' | 'rejected';
      reason?: string | null;
    }
  | { kind: 'reportCard'; studentId: string; semesterId: string }
  | { kind: 'deletionRequested' }
  | { kind: 'deletionRejected'; reason: string };

export type NotificationKind = NotificationContent['kind'];

/** Matches every notification whose content has these fields, such as `{ conversationId }`. */
export type NotificationSubject = Partial<NotificationContent>;
