import { listUncoveredDays } from '@sis/contract/cover';
import {
  type ClassFigures,
  getTeachingOverview,
  getTodayOverview,
  listEarlyWarnings,
} from '@sis/contract/overview';
import { listDeletionRequests } from '@sis/contract/privacy';
import type { Semester } from '@sis/contract/profile';
import { formatRosterName } from '@sis/rules/names';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileClock from 'lucide-react-native/icons/file-clock';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { useFormatters } from '../../i18n/format.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import type { IconComponent } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/theme.ts';
import { useEarlyWarningTexts } from './early-warning/texts.ts';
import { useOverviewTexts } from './texts.ts';

interface AttentionItem {
  /** The key of a text that takes `count`. */
  titleKey: Parameters<ReturnType<typeof useOverviewTexts>>[0];
  count: number;
  subtitle?: string;
  icon: IconComponent;
  tone: Tone;
  onPress: () => void;
}

/** Returns what awaits management, and the queries that the list is complete with. */
export function useAttentionItems(
  semester: Semester,
  classes: ClassFigures[],
): { items: AttentionItem[]; queries: Query<unknown>[] } {
  const t = useOverviewTexts();
  const warningTexts = useEarlyWarningTexts();
  const { navigate } = useNavigator();
  const { formatDate } = useFormatters();
  const semesterId = semester.id;
  const cover = useQuery(listUncoveredDays, {});
  const today = useQuery(getTodayOverview, {});
  const teaching = useQuery(getTeachingOverview, { semesterId });
  const deletions = useQuery(listDeletionRequests, {});
  const warnings = useQuery(listEarlyWarnings, { semesterId, pageIndex: 0 });

  const uncoveredDays = cover.data?.days ?? [];
  const classesAtThreshold = classes.filter(({ atThresholdCount }) => atThresholdCount > 0);
  const failingCount = warnings.data?.studentCounts.find(({ kind }) => kind === 'failing')?.count;
  const failedInvitationCount = today.data?.failedInvitationCount;
  const [topTeacher] = [...(teaching.data?.teachers ?? [])].sort(
    (left, right) => right.unrecordedLessonCount - left.unrecordedLessonCount,
  );
  const items: AttentionItem[] = [
    {
      titleKey: 'uncoveredLessons',
      count: uncoveredDays.reduce((sum, { lessonCount }) => sum + lessonCount, 0),
      subtitle: uncoveredDays.map(({ date }) => formatDate(date, 'shortWeekdayDate')).join(', '),
      icon: UserX,
      tone: 'danger',
      onPress: () => navigate('Admin', { section: 'cover', coverDate: uncoveredDays[0]?.date }),
    },
    {
      titleKey: 'warnedStudents',
      count: warnings.data?.totalCount ?? 0,
      subtitle: failingCount ? `${warningTexts('failing')}: ${failingCount}` : undefined,
      icon: TrendingDown,
      tone: 'danger',
      onPress: () => navigate('EarlyWarnings', { semesterId }),
    },
    {
      titleKey: 'studentsAtThreshold',
      count: classes.reduce((sum, { atThresholdCount }) => sum + atThresholdCount, 0),
      subtitle: classesAtThreshold.map(({ name }) => name).join(', '),
      icon: TriangleAlert,
      tone: 'warning',
      onPress: () => navigate('Attendance', { semesterId, scopeId: classesAtThreshold[0]?.id }),
    },
    {
      titleKey: 'unrecordedLessons',
      count: semester.state === 'open' ? (teaching.data?.unrecordedLessonCount ?? 0) : 0,
      subtitle:
        topTeacher &&
        t('mostUnrecorded', {
          name: formatRosterName(topTeacher),
          value: topTeacher.unrecordedLessonCount,
        }),
      icon: BookOpen,
      tone: 'warning',
      onPress: () => navigate('ClassBook', { teacherId: topTeacher?.id }),
    },
    {
      titleKey: 'pendingExcuses',
      count: today.data?.pendingExcuseCount ?? 0,
      icon: FileClock,
      tone: 'primary',
      onPress: () => navigate('Excuses'),
    },
    {
      titleKey: 'pendingDeletions',
      count: deletions.data?.requests.filter(({ state }) => state === 'pending').length ?? 0,
      icon: Trash,
      tone: 'primary',
      onPress: () => navigate('Admin', { section: 'privacy' }),
    },
    {
      titleKey: 'pendingInvitations',
      count: today.data?.pendingInvitationCount ?? 0,
      subtitle: failedInvitationCount
        ? t('failedInvitations', { value: failedInvitationCount })
        : undefined,
      icon: Mail,
      tone: 'primary',
      onPress: () => navigate('Admin', { section: 'invitations' }),
    },
  ];
  return {
    items: items.filter(({ count }) => count > 0),
    queries: [cover, today, teaching, warnings, deletions],
  };
}
