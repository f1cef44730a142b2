import { listUnrecordedLessons } from '@sis/contract/class-book';
import { countPendingExcuses } from '@sis/contract/excuses';
import type { PlannedTest } from '@sis/contract/planned-tests';
import type { LocalTime } from '@sis/rules/local-time';
import BookOpen from 'lucide-react-native/icons/book-open';
import FilePen from 'lucide-react-native/icons/file-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useSchoolTime } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';
import type { IconComponent } from '../../../ui/icon.tsx';
import { useAgendaTexts } from '../texts.ts';

interface TeacherTask {
  id: string;
  title: string;
  subtitle?: string;
  icon: IconComponent;
  onPress: () => void;
}

function needsTeacher({ date, lesson, hasGradeColumn }: PlannedTest, now: LocalTime): boolean {
  const isOver =
    date < now.date || (date === now.date && lesson !== null && lesson.period.endTime <= now.time);
  return !hasGradeColumn && (isOver || lesson === null);
}

/** Lists what waits for the teacher. `ownTests` are those of the courses that they teach. */
export function useTeacherTasks(ownTests: PlannedTest[]): TeacherTask[] {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const { navigate } = useNavigator();
  const excuseCount = useQuery(countPendingExcuses, {}).data?.assignedCount ?? 0;
  const unrecordedCount = useQuery(listUnrecordedLessons, {}).data?.totalCount ?? 0;
  const tasks = [
    excuseCount > 0 && {
      id: 'excuses',
      title: t('excuseCount', { count: excuseCount }),
      icon: FilePen,
      onPress: () => navigate('Excuses'),
    },
    unrecordedCount > 0 && {
      id: 'unrecorded',
      title: t('unrecordedCount', { count: unrecordedCount }),
      icon: BookOpen,
      onPress: () => navigate('ClassBook'),
    },
    ...ownTests
      .filter((test) => needsTeacher(test, now))
      .map(({ id, title, lesson, subjectName, audienceName }) => ({
        id,
        title: t(lesson ? 'gradeTest' : 'rescheduleTest', { title }),
        subtitle: joinParts(subjectName, audienceName),
        icon: PencilLine,
        onPress: () => navigate('PlannedTest', { testId: id }),
      })),
  ];
  return tasks.filter((task) => task !== false);
}
