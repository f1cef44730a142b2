import type { ImportedLesson, TimetableSummary } from '@sis/contract/imports';
import { addDays, getWeekStart } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { type SummaryList, SummaryLists } from './expandable-row.tsx';
import { useImportTexts } from './texts.ts';
import { useTimetableImportTexts } from './timetable-texts.ts';
import { useNoticeFormatter } from './use-notice-formatter.ts';

function EmptyGroupsBanner({ summary }: { summary: TimetableSummary }): ReactNode {
  const schoolYearId = useProfile().semesters.find(
    ({ schoolYearName }) => schoolYearName === summary.schoolYearName,
  )?.schoolYearId;
  const t = useTimetableImportTexts();
  const { navigate } = useNavigator();
  return (
    <Banner
      tone="warning"
      title={t('emptyGroupCount', { count: summary.emptyGroups.length })}
      message={t('emptyGroupsHint')}
      action={
        <Button
          variant="card"
          tone="warning"
          label={t('fillGroups')}
          onPress={() => navigate('Admin', { section: 'classes', list: 'groups', schoolYearId })}
        />
      }
    />
  );
}

interface TimetableSummaryViewProps {
  summary: TimetableSummary;
  isSaved: boolean;
}

export function TimetableSummaryView({ summary, isSaved }: TimetableSummaryViewProps): ReactNode {
  const t = useTimetableImportTexts();
  const importTexts = useImportTexts();
  const formatNotice = useNoticeFormatter();
  const { formatDate } = useFormatters();
  const { lessons, periods, emptyGroups } = summary;
  const weekdayNames = Array.from({ length: 7 }, (_, index) =>
    formatDate(addDays(getWeekStart(summary.startDate), index), 'shortWeekday'),
  );
  const formatPeriod = (label: string): string =>
    /^\d+$/.test(label) ? t('period', { label }) : label;

  function formatLesson(lesson: ImportedLesson): string {
    const slot = `${weekdayNames[lesson.weekday - 1]} ${formatPeriod(lesson.periodLabel)}`;
    return joinParts(lesson.audienceName, slot, lesson.subjectName, ...lesson.teacherNames);
  }

  const changeLists: SummaryList[] = [
    {
      title: t('removedChanges'),
      tone: 'warning',
      lines: summary.oneDayChanges.removed.map(
        (lesson) => `${formatDate(lesson.date)} · ${formatLesson(lesson)}`,
      ),
    },
    { title: t('newLessons'), tone: 'success', lines: lessons.added.map(formatLesson) },
    { title: t('changedLessons'), tone: 'primary', lines: lessons.changed.map(formatLesson) },
    { title: t('endedLessons'), tone: 'danger', lines: lessons.ended.map(formatLesson) },
    { title: importTexts('newClasses'), tone: 'success', lines: summary.classes.added },
    { title: importTexts('newGroups'), tone: 'success', lines: summary.groups.added },
    { title: importTexts('newTeachers'), tone: 'success', lines: summary.teachers.added },
    { title: t('newSubjects'), tone: 'success', lines: summary.subjects.added },
    { title: t('newRooms'), tone: 'success', lines: summary.rooms.added },
    {
      title: t('restored'),
      tone: 'primary',
      lines: [...summary.subjects.changed, ...summary.rooms.changed],
    },
    { title: t('changedClasses'), tone: 'primary', lines: summary.classes.changed },
    { title: t('changedTeachers'), tone: 'primary', lines: summary.teachers.changed },
    { title: t('newPeriods'), tone: 'success', lines: periods.added.map(formatPeriod) },
    { title: t('changedPeriods'), tone: 'primary', lines: periods.changed.map(formatPeriod) },
    { title: t('removedPeriods'), tone: 'danger', lines: periods.removed.map(formatPeriod) },
  ];
  return (
    <>
      {isSaved && emptyGroups.length > 0 && <EmptyGroupsBanner summary={summary} />}
      <Row align="stretch">
        <StatTile label={t('newLessons')} value={lessons.added.length} />
        <StatTile label={t('changedLessons')} value={lessons.changed.length} />
        <StatTile label={t('unchangedLessons')} value={lessons.unchangedCount} />
      </Row>
      {changeLists.every(({ lines }) => lines.length === 0) && (
        <Banner message={importTexts('noChanges')} />
      )}
      <SummaryLists
        lists={[
          {
            title: importTexts('warnings'),
            tone: 'warning',
            lines: summary.warnings.map(formatNotice),
          },
          ...changeLists,
          { title: t('emptyGroups'), tone: 'warning', lines: emptyGroups.map(({ name }) => name) },
          {
            title: importTexts('leftOut'),
            tone: 'neutral',
            lines: summary.leftOut.map((lesson) => `${formatLesson(lesson)} (${t(lesson.reason)})`),
          },
        ]}
      />
    </>
  );
}
