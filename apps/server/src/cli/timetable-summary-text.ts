import type { LeftOutReason } from '@sis/contract/imports';
import { groupBy } from '@sis/rules/collections';
import type { LessonDescription } from '../features/imports/timetable/lesson-summary.ts';
import type { NameChanges, TimetableImportSummary } from '../features/imports/timetable/summary.ts';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const LEFT_OUT_TEXTS: Record<LeftOutReason, string> = {
  weekend: 'on a weekend',
  noClass: 'with no class',
  excludedClass: 'of an excluded class',
  noSubject: 'with no subject',
  unknownGroup: 'of a group that is missing from the file',
  unknownTermDates: 'in terms that are not a semester',
  termEnded: 'in a semester that ends before the start date',
};

function formatLesson({
  weekday,
  periodLabel,
  subjectName,
  audienceName,
  teacherNames,
}: LessonDescription): string {
  const details = [subjectName, audienceName, teacherNames.join(', ')].filter(Boolean);
  return `${WEEKDAY_NAMES[weekday - 1]}, period ${periodLabel}: ${details.join('; ')}`;
}

function formatNames(label: string, names: string[]): string[] {
  return names.length === 0 ? [] : [`${label} (${names.length}): ${names.join(', ')}`];
}

function formatList(label: string, lines: string[]): string[] {
  return lines.length === 0
    ? []
    : [`${label} (${lines.length}):`, ...lines.map((line) => `  ${line}`)];
}

function formatChanges(label: string, { added, changed }: NameChanges): string {
  const changedText =
    changed.length === 0 ? '' : `, ${changed.length} changed (${changed.join(', ')})`;
  return `${label}: ${added.length} added${changedText}.`;
}

export function formatTimetableSummary(summary: TimetableImportSummary): string {
  const { added, changed, ended, unchangedCount } = summary.lessons;
  const { carriedCount, removed } = summary.oneDayChanges;
  return [
    `Timetable of ${summary.schoolYearName} from ${summary.startDate} (format ${summary.format}).`,
    `Lessons: ${added.length} added, ${changed.length} changed, ${ended.length} ended, ${unchangedCount} unchanged, ${summary.leftOut.length} left out.`,
    formatChanges('Classes', summary.classes),
    formatChanges('Groups', summary.groups),
    formatChanges('Teachers', summary.teachers),
    formatChanges('Subjects', summary.subjects),
    formatChanges('Rooms', summary.rooms),
    formatChanges('Periods', summary.periods),
    ...formatNames('Unused periods removed', summary.periods.removed),
    ...formatNames('New classes', summary.classes.added),
    ...formatNames(
      'New teachers, who need an e-mail address to be invited',
      summary.teachers.added,
    ),
    ...formatList('Changed lessons', changed.map(formatLesson)),
    ...formatList('Ended lessons', ended.map(formatLesson)),
    ...(carriedCount > 0 ? [`One-day changes carried to the new timetable: ${carriedCount}.`] : []),
    ...formatList(
      'One-day changes removed with their lessons',
      removed.map((change) => `${change.date} ${formatLesson(change)} (${change.kind})`),
    ),
    ...[...groupBy(summary.leftOut, ({ reason }) => reason)].flatMap(([reason, lessons]) =>
      formatList(`Left out: lessons ${LEFT_OUT_TEXTS[reason]}`, lessons.map(formatLesson)),
    ),
    ...formatNames(
      'Groups with no members',
      summary.emptyGroups.map(({ name }) => name),
    ),
    ...summary.warnings.map(({ message }) => `Warning: ${message}`),
  ].join('\n');
}
