import type { SetupProgress } from '@sis/contract/school-setup';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Presentation from 'lucide-react-native/icons/presentation';
import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../../../ui/icon.tsx';
import type { AdminParams } from '../../admin/feature.ts';

export interface Step {
  id:
    | 'school'
    | 'subjects'
    | 'teachers'
    | 'classes'
    | 'students'
    | 'courses'
    | 'timetable'
    | 'invitations';
  icon: IconComponent;
  target: AdminParams | 'Timetable';
  isDone: boolean;
  /** Shown in the summary of a finished step. */
  count?: number;
}

function describeCount(count: number): Pick<Step, 'isDone' | 'count'> {
  return { count, isDone: count > 0 };
}

/** Each step needs only what the earlier ones create. */
export function listSteps(progress: SetupProgress): Step[] {
  return [
    { id: 'school', icon: School, target: { section: 'school' }, isDone: progress.hasRegion },
    {
      id: 'subjects',
      icon: BookOpen,
      target: { section: 'subjects', list: 'subjects' },
      ...describeCount(progress.subjectCount),
    },
    {
      id: 'teachers',
      icon: GraduationCap,
      target: { section: 'people', peopleRole: 'teacher' },
      ...describeCount(progress.teacherCount),
    },
    {
      id: 'classes',
      icon: Users,
      target: { section: 'classes', list: 'classes' },
      ...describeCount(progress.classCount),
    },
    {
      id: 'students',
      icon: Backpack,
      target: { section: 'people', peopleRole: 'student' },
      ...describeCount(progress.studentCount),
    },
    {
      id: 'courses',
      icon: Presentation,
      target: { section: 'subjects', list: 'courses' },
      isDone: progress.courseCount > 0,
    },
    { id: 'timetable', icon: CalendarDays, target: 'Timetable', isDone: progress.hasTimetable },
    {
      id: 'invitations',
      icon: Mail,
      target: { section: 'invitations' },
      isDone: progress.hasInvitedUsers,
    },
  ];
}
