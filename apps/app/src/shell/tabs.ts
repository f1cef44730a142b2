import type { Role } from '@sis/contract/route';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import UserCheck from 'lucide-react-native/icons/user-check';
import { defineTexts } from '../i18n/define-texts.ts';
import type { IconComponent } from '../ui/icon.tsx';

export const TAB_ICONS = {
  Timetable: CalendarDays,
  Grades: GraduationCap,
  Attendance: UserCheck,
  Assignments: ClipboardList,
  Messages: MessageCircle,
  ClassBook: BookOpen,
  Admin: Building,
  Settings,
} satisfies Record<string, IconComponent>;

export type TabName = keyof typeof TAB_ICONS;

const FAMILY_TABS: TabName[] = [
  'Timetable',
  'Grades',
  'Attendance',
  'Assignments',
  'Messages',
  'Settings',
];

/** Most used first. The first tab is the role's Home. */
export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  student: FAMILY_TABS,
  parent: FAMILY_TABS,
  teacher: [
    'ClassBook',
    'Timetable',
    'Grades',
    'Messages',
    'Attendance',
    'Assignments',
    'Settings',
  ],
  admin: [
    'Admin',
    'Timetable',
    'ClassBook',
    'Messages',
    'Grades',
    'Attendance',
    'Assignments',
    'Settings',
  ],
};

export function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}

export const useTabTexts = defineTexts('tabs', {
  Timetable: { cs: 'Rozvrh', sk: 'Rozvrh', en: 'Timetable' },
  Grades: { cs: 'Známky', sk: 'Známky', en: 'Grades' },
  Attendance: { cs: 'Docházka', sk: 'Dochádzka', en: 'Attendance' },
  Assignments: { cs: 'Úkoly', sk: 'Úlohy', en: 'Assignments' },
  Messages: { cs: 'Zprávy', sk: 'Správy', en: 'Messages' },
  ClassBook: { cs: 'Třídní kniha', sk: 'Triedna kniha', en: 'Class Book' },
  Admin: { cs: 'Správa', sk: 'Vedenie', en: 'Admin' },
  Settings: { cs: 'Nastavení', sk: 'Nastavenia', en: 'Settings' },
  more: { cs: 'Více', sk: 'Viac', en: 'More' },
  navigation: { cs: 'Hlavní nabídka', sk: 'Hlavná ponuka', en: 'Main menu' },
});
