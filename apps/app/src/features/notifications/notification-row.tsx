import type { NotificationItem, NotificationKind } from '@sis/contract/notifications';
import { isStaffRole } from '@sis/contract/route';
import { getLocalTime } from '@sis/rules/local-time';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileX from 'lucide-react-native/icons/file-x';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shield from 'lucide-react-native/icons/shield';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useSchoolTimeZone } from '../../shell/school-time.ts';
import { TAB_ICONS } from '../../shell/tabs.ts';
import { Badge } from '../../ui/badge.tsx';
import { type IconComponent, IconTile } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { type Tone, TOUCH_TARGET } from '../../ui/theme.ts';
import { GradeChip } from '../grades/grade-chip.tsx';
import { useGradeFormatters } from '../grades/use-grade-formatters.ts';
import { describeNotification } from './describe-notification.ts';
import { useNotificationTexts } from './texts.ts';

const TILES: Record<NotificationKind, { icon: IconComponent; tone: Tone }> = {
  message: { icon: TAB_ICONS.Messages, tone: 'primary' },
  messageReported: { icon: Flag, tone: 'danger' },
  grade: { icon: TAB_ICONS.Grades, tone: 'primary' },
  absence: { icon: UserX, tone: 'danger' },
  absenceWarning: { icon: TriangleAlert, tone: 'danger' },
  timetableChange: { icon: TAB_ICONS.Timetable, tone: 'warning' },
  assignment: { icon: TAB_ICONS.Assignments, tone: 'accent' },
  assignmentRescheduled: { icon: TAB_ICONS.Assignments, tone: 'warning' },
  plannedTest: { icon: PencilLine, tone: 'primary' },
  assignmentReminder: { icon: AlarmClock, tone: 'warning' },
  excuseSubmitted: { icon: FilePen, tone: 'primary' },
  excuseDecided: { icon: FileCheck, tone: 'success' },
  reportCard: { icon: Award, tone: 'success' },
  deletionRequested: { icon: Shield, tone: 'neutral' },
  deletionRejected: { icon: Shield, tone: 'danger' },
};

function NotificationTile({ notification }: { notification: NotificationItem }): ReactNode {
  const { formatResult } = useGradeFormatters();
  const { content, grade, isRead } = notification;
  if (grade) {
    return (
      <GradeChip
        isLarge
        isHighlighted={!isRead}
        text={formatResult({ ...grade, note: '' }, grade.maxPoints)}
      />
    );
  }
  if (content.kind === 'excuseDecided' && content.decision === 'rejected') {
    return <IconTile icon={FileX} tone="danger" size={TOUCH_TARGET} />;
  }
  if (content.kind === 'timetableChange' && content.change === 'cancelled') {
    return <IconTile icon={TAB_ICONS.Timetable} tone="danger" size={TOUCH_TARGET} />;
  }
  if (content.kind === 'timetableChange' && content.change === 'room') {
    return <IconTile icon={TAB_ICONS.Timetable} tone="accent" size={TOUCH_TARGET} />;
  }
  const tile = TILES[content.kind] ?? { icon: RefreshCw };
  return <IconTile {...tile} size={TOUCH_TARGET} />;
}

interface NotificationRowProps {
  notification: NotificationItem;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const t = useNotificationTexts();
  const { user, students } = useProfile();
  const { formatDay } = useGradeFormatters();
  const { student, createdAt, isRead } = notification;
  const { title, detail } = describeNotification(notification, t, useFormatters());
  const { date, time } = getLocalTime(new Date(createdAt), useSchoolTimeZone());
  const studentName = isStaffRole(user.role)
    ? student?.displayName
    : students.length > 1 && student?.givenName;

  return (
    <ListRow
      title={title}
      leading={<NotificationTile notification={notification} />}
      onPress={onPress}
    >
      {Boolean(detail) && <Text color={isRead ? 'muted' : 'default'}>{detail}</Text>}
      <Row>
        {!isRead && <Badge tone="primary" label={t('unread')} />}
        <Text variant="caption" color="muted">
          {joinParts(studentName, `${formatDay(date)} ${formatTime(time)}`)}
        </Text>
      </Row>
    </ListRow>
  );
}
