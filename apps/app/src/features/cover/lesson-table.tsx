import type { CoverLesson } from '@sis/contract/cover';
import { findCoverIssue, isTeacherAbsent } from '@sis/rules/cover';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { type Tone, TOUCH_TARGET } from '../../ui/theme.ts';
import { joinNames, useTimetableLabels } from '../timetable/labels.ts';
import type { DayPlan, PlanRow } from './plan.ts';
import { useCoverTexts } from './texts.ts';

const STATE_TONES: Record<PlanRow['state'], Tone> = {
  uncovered: 'danger',
  draft: 'warning',
  published: 'success',
  recorded: 'neutral',
  unchanged: 'neutral',
};

function CaptionedCell({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <Stack flex={1} gap={0}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Stack>
  );
}

function Resolution({ plan, lesson }: { plan: DayPlan; lesson: CoverLesson }): ReactNode {
  const t = useCoverTexts();
  const { formatSlot } = useTimetableLabels();
  const { movedTo, teachers, isRecorded } = lesson;
  const issue = isRecorded ? null : findCoverIssue(plan, lesson);
  if (issue) {
    return <Text color="danger">{t(issue, { name: joinNames(teachers) })}</Text>;
  }
  if (movedTo) {
    return <Text>{t('movedTo', { slot: formatSlot(movedTo.date, movedTo.periodLabel) })}</Text>;
  }
  const presentTeachers = teachers.filter(
    ({ id }) => isRecorded || !isTeacherAbsent(plan.absences, id, lesson),
  );
  return <Text>{lesson.isCancelled ? t('cancelled') : joinNames(presentTeachers)}</Text>;
}

interface LessonTableProps {
  plan: DayPlan;
  disabled: boolean;
  onSelect: (lesson: CoverLesson) => void;
  onSuggest: () => void;
}

export function LessonTable({ plan, disabled, onSelect, onSuggest }: LessonTableProps): ReactNode {
  const t = useCoverTexts();
  const { formatPeriod } = useTimetableLabels();
  const renderState = ({ state }: PlanRow): ReactNode => (
    <Badge tone={STATE_TONES[state]} label={t(state)} />
  );
  const renderResolution = ({ planned }: PlanRow): ReactNode => (
    <Resolution plan={plan} lesson={planned} />
  );
  return (
    <DataTable
      title={t('lessons')}
      action={
        plan.rows.some(({ state }) => state === 'uncovered') && (
          <Button
            variant="plain"
            icon={ListChecks}
            label={t('suggest')}
            style={styles.action}
            disabled={disabled}
            onPress={onSuggest}
          />
        )
      }
      items={plan.rows}
      getKey={({ published }) => published.entryId}
      columns={[
        {
          title: t('period'),
          flex: 0.75,
          renderCell: ({ published: { period } }) => (
            <CaptionedCell
              title={formatPeriod(period.label)}
              caption={formatTime(period.startTime)}
            />
          ),
        },
        {
          title: t('subject'),
          flex: 2,
          renderCell: ({ published }) => (
            <CaptionedCell
              title={joinParts(published.audienceName, published.subjectName)}
              caption={joinNames(published.regularTeachers)}
            />
          ),
        },
        { title: t('resolution'), flex: 1.9, renderCell: renderResolution },
        { title: t('state'), flex: 0.9, renderCell: renderState },
      ]}
      getPhoneRow={(row) => ({
        title: joinParts(formatPeriod(row.published.period.label), row.published.audienceName),
        subtitle: joinParts(row.published.subjectName, joinNames(row.published.regularTeachers)),
        children: renderResolution(row),
        trailing: renderState(row),
      })}
      onItemPress={disabled ? undefined : ({ published }) => onSelect(published)}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title={t('noLessons')}
          message={t('noLessonsHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ action: { minHeight: TOUCH_TARGET, paddingRight: 0 } });
