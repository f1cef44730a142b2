import type { NotificationItem } from '@sis/contract/notifications';
import type { Formatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import type { useNotificationTexts } from './texts.ts';

interface Description {
  title: string;
  detail?: string | null;
}

export function describeNotification(
  { content, eventCount, authorName, grade }: NotificationItem,
  t: ReturnType<typeof useNotificationTexts>,
  { formatDate }: Formatters,
): Description {
  switch (content.kind) {
    case 'message':
      return {
        title: t('message', { count: eventCount }),
        detail: joinParts(content.title, authorName),
      };
    case 'messageReported':
    case 'excuseSubmitted':
    case 'deletionRequested':
      return { title: t(content.kind), detail: authorName };
    case 'grade':
      return {
        title: t(content.isChanged ? 'changedGrade' : 'grade'),
        detail: joinParts(grade?.subjectName, grade?.title),
      };
    case 'absence':
      return { title: t('absence'), detail: formatDate(content.date, 'weekdayDate') };
    case 'absenceWarning':
      return {
        title: t(content.warning === 'doctorNote' ? 'doctorNoteTitle' : 'absenceWarning'),
        detail: t(content.warning),
      };
    case 'timetableChange':
      return {
        title: t(content.change),
        detail:
          content.change === 'permanent'
            ? t('validFrom', { date: formatDate(content.date) })
            : joinParts(content.subjectName, formatDate(content.date, 'weekdayDate')),
      };
    case 'plannedTest':
      return {
        title: t(content.change),
        detail: joinParts(
          content.subjectName,
          content.title,
          formatDate(content.date, 'weekdayDate'),
        ),
      };
    case 'assignment':
    case 'assignmentRescheduled':
    case 'assignmentReminder':
      return { title: t(content.kind), detail: content.title };
    case 'excuseDecided':
      return {
        title: t(content.decision),
        detail: content.reason ? t('reason', { reason: content.reason }) : authorName,
      };
    case 'reportCard':
      return { title: t('reportCard') };
    case 'deletionRejected':
      return { title: t('deletionRejected'), detail: t('reason', { reason: content.reason }) };
    default:
      // A newer server can send a kind that this version of the app does not know.
      content satisfies never;
      return { title: t('unknownKind') };
  }
}
