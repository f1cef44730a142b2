import { type ClassBookWeek } from '@sis/contract/class-book';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useSchoolTime } from '../../shell/school-time.ts';
import { useDraft } from '../../sync/use-draft.ts';
import { Badge } from '../../ui/badge.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { formatLessonTitle, useLessonRooms } from './lesson-labels.ts';
import { hasLessonStarted } from './lesson-schedule.ts';
import { getDraftKey } from './lesson-state.ts';
import { useClassBookTexts } from './texts.ts';
import { useHasUnsentSave } from './use-has-unsent-save.ts';

interface LessonRowProps {
  lesson: ClassBookWeek['lessons'][number];
  /** Shows the date in place of the state, for a list of unrecorded lessons. */
  isDated?: boolean;
}

function LessonStateBadge({ lesson }: LessonRowProps): ReactNode {
  const t = useClassBookTexts();
  const common = useCommonTexts();
  const now = useSchoolTime();
  const hasDraft = useDraft(getDraftKey(lesson)).value !== undefined;
  const isPending = useHasUnsentSave(lesson);
  if (lesson.isCancelled) {
    return <Badge tone="danger" label={t('cancelled')} />;
  }
  if (hasDraft) {
    return <Badge tone="primary" label={t('draft')} />;
  }
  if (isPending) {
    return <Badge tone="warning" label={common('pending')} />;
  }
  if (lesson.record) {
    return <Badge tone="success" icon={Check} label={t('recorded')} />;
  }
  return hasLessonStarted(lesson, now) && <Badge label={t('unrecorded')} />;
}

export function LessonRow({ lesson, isDated = false }: LessonRowProps): ReactNode {
  const t = useClassBookTexts();
  const { formatDate } = useFormatters();
  const formatRooms = useLessonRooms();
  const { navigate } = useNavigator();
  const { user } = useProfile();
  const { entryId, date, period, record } = lesson;
  const { absentCount = 0, lateCount = 0 } = record ?? {};
  const details = joinParts(
    isDated && formatDate(date, 'weekdayDate'),
    absentCount > 0 && t('absentCount', { total: absentCount }),
    lateCount > 0 && t('lateCount', { total: lateCount }),
    !record && !isDated && formatRooms(lesson),
    lesson.hasSubstitute && t('substitution'),
    ...lesson.teachers.filter(({ id }) => id !== user.id).map(({ name }) => name),
  );
  return (
    <ListRow
      title={formatLessonTitle(lesson)}
      subtitle={record?.topic}
      leading={
        <Stack gap={0} align="center" style={styles.period}>
          <Text variant="heading">{period.label}</Text>
          <Text variant="tiny" color="muted">
            {formatTime(period.startTime)}
          </Text>
        </Stack>
      }
      onPress={() => navigate('ClassBookLesson', { entryId, date })}
    >
      <Row>
        {!isDated && <LessonStateBadge lesson={lesson} />}
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ period: { minWidth: 36 } });
