import type { AbsenceNotices } from '@sis/contract/excuses-absence';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { useAttendanceTexts } from '../../attendance/texts.ts';
import { useRangeFormatter } from '../labels.tsx';
import { useCanSubmitExcuse } from '../permissions.ts';
import { useWarningTexts } from './texts.ts';
import { useWarningFormatter, WARNING_GROUPS } from './warning-groups.ts';

function UnexcusedHoursBanner({ warnings, pendingHours }: AbsenceNotices): ReactNode {
  const t = useWarningTexts();
  const attendanceTexts = useAttendanceTexts();
  const threshold = warnings.find(({ kind }) => kind === 'threshold');
  const pendingMessage = pendingHours > 0 ? t('pendingHours', { count: pendingHours }) : '';
  if (!threshold) {
    return pendingHours > 0 && <Banner icon={Hourglass} message={pendingMessage} />;
  }
  return (
    <Banner
      tone="danger"
      title={attendanceTexts('unexcusedHours', { count: threshold.count })}
      message={`${attendanceTexts('threshold', { hours: threshold.limit })} ${pendingMessage}`.trim()}
    />
  );
}

/** Opens the form with the days of the absence, for `studentIds` or else the selected child. */
export function MissingExcuseBanner({
  fromDate,
  toDate,
  dueDate,
  studentIds,
}: NonNullable<AbsenceNotices['absenceToExcuse']> & { studentIds?: string[] }): ReactNode {
  const t = useWarningTexts();
  const { formatDate } = useFormatters();
  const { navigate } = useNavigator();
  const range = useRangeFormatter()({ fromDate, toDate });
  const today = useToday();
  const title = t('missingExcuse', { range });
  const message =
    dueDate === null
      ? t('noDeadline')
      : t(dueDate < today ? 'overdue' : 'due', { date: formatDate(dueDate, 'dayMonth') });
  return (
    <Touchable
      // A button takes no accessible name from an alert inside it.
      aria-label={`${title} ${message}`}
      onPress={() => navigate('NewExcuse', { studentIds: studentIds?.join(','), fromDate, toDate })}
    >
      <Banner
        tone="warning"
        icon={CalendarClock}
        title={title}
        message={message}
        action={<Icon icon={ChevronRight} color="warning" size={18} />}
      />
    </Touchable>
  );
}

interface StudentNoticesProps {
  notices: AbsenceNotices;
  isSemesterOpen: boolean;
}

export function StudentNotices({ notices, isSemesterOpen }: StudentNoticesProps): ReactNode {
  const canSubmit = useCanSubmitExcuse() && isSemesterOpen;
  return (
    <>
      <UnexcusedHoursBanner {...notices} />
      {canSubmit && notices.absenceToExcuse && <MissingExcuseBanner {...notices.absenceToExcuse} />}
    </>
  );
}

export function StatutoryWarnings({ warnings }: Pick<AbsenceNotices, 'warnings'>): ReactNode {
  const t = useWarningTexts();
  const formatWarnings = useWarningFormatter();
  return WARNING_GROUPS.map((group) => {
    const sentences = formatWarnings(warnings, group);
    return (
      sentences.length > 0 && (
        <Banner
          key={group.name}
          tone={group.tone}
          title={t(`${group.name}Title`)}
          message={[...sentences, t(`${group.name}Advice`)].join(' ')}
        />
      )
    );
  });
}
