import type { NotificationItem } from '@sis/contract/notifications';
import { isStaffRole, type Role } from '@sis/contract/route';
import { getWeekStart } from '@sis/rules/dates';
import type { ScreenName, ScreenParams } from '../../shell/navigation.ts';

type TargetOf<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? { name: Name; params?: ScreenParams[Name] }
  : { name: Name; params: ScreenParams[Name] };

/** A screen with the parameters that it declares. */
export type Target = { [Name in ScreenName]: TargetOf<Name> }[ScreenName];

/** Returns the screen that shows the subject of `notification`. */
export function getTarget({ content, student, grade }: NotificationItem, role: Role): Target {
  switch (content.kind) {
    case 'message':
      return { name: 'Conversation', params: { conversationId: content.conversationId } };
    case 'messageReported':
      return { name: 'MessageReports' };
    case 'grade':
      if (!grade) {
        return { name: 'Grades' };
      }
      return {
        name: 'SubjectGrades',
        params: {
          subjectId: grade.subjectId,
          semesterId: grade.semesterId,
          studentId: content.studentId,
        },
      };
    case 'absence':
    case 'absenceWarning':
      return isStaffRole(role) && student
        ? { name: 'StudentRecord', params: { studentId: student.id, tab: 'attendance' } }
        : { name: 'Attendance' };
    case 'plannedTest':
    case 'timetableChange':
      return { name: 'Timetable', params: { week: getWeekStart(content.date) } };
    case 'assignment':
    case 'assignmentRescheduled':
    case 'assignmentReminder':
      return { name: 'Assignment', params: { assignmentId: content.assignmentId } };
    case 'excuseSubmitted':
    case 'excuseDecided':
      return { name: 'Excuse', params: { excuseId: content.excuseId } };
    case 'reportCard':
      return {
        name: 'ReportCard',
        params: { studentId: content.studentId, semesterId: content.semesterId },
      };
    case 'deletionRequested':
      return { name: 'DeletionRequests' };
    case 'deletionRejected':
      return { name: 'Privacy' };
    default:
      content satisfies never;
      return { name: 'AppUpdates' };
  }
}

export function isTargetOpen(target: Target, route: Target): boolean {
  // A wide layout shows a subject inside the Grades tab.
  if (target.name === 'SubjectGrades' && route.name === 'Grades') {
    return route.params?.subjectId === target.params.subjectId;
  }
  const routeParams: Record<string, unknown> = { ...route.params };
  return (
    target.name === route.name &&
    Object.entries(target.params ?? {}).every(([key, value]) => routeParams[key] === value)
  );
}
