import type { PlannedTest } from '@sis/contract/planned-tests';
import { isStaffRole } from '@sis/contract/route';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { ListCard, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useGradeTexts } from '../grades/texts.ts';
import { useTimetableLabels } from '../timetable/labels.ts';
import { usePlannedTestTexts } from './texts.ts';

/** "St 13. 1. · 2. hodina", or only the date of a test that has no lesson. */
export function useTestSlotLabel({ date, lesson }: PlannedTest): string {
  const { formatSlot } = useTimetableLabels();
  const { formatDate } = useFormatters();
  return lesson ? formatSlot(date, lesson.period.label) : formatDate(date, 'shortWeekdayDate');
}

export function TestRow({
  test,
  isLink = true,
}: {
  test: PlannedTest;
  isLink?: boolean;
}): ReactNode {
  const t = usePlannedTestTexts();
  const gradeTexts = useGradeTexts();
  const { navigate } = useNavigator();
  const isStaff = isStaffRole(useProfile().user.role);
  const slotLabel = useTestSlotLabel(test);
  const notice = joinParts(test.isMoved && t('moved'), !test.lesson && t('needsDate'));
  return (
    <ListRow
      title={test.title}
      subtitle={joinParts(test.subjectName, isStaff && test.audienceName, slotLabel)}
      leading={<IconTile icon={PencilLine} tone={test.lesson ? 'primary' : 'warning'} />}
      onPress={isLink ? () => navigate('PlannedTest', { testId: test.id }) : undefined}
    >
      <Text variant="label" color="primary">
        {joinParts(gradeTexts(test.type), gradeTexts('weightNumber', { weight: test.weight }))}
      </Text>
      {Boolean(notice) && (
        <Text variant="label" color="warning">
          {notice}
        </Text>
      )}
    </ListRow>
  );
}

/** Renders nothing without tests. */
export function TestList({ tests, title }: { tests: PlannedTest[]; title?: string }): ReactNode {
  const t = usePlannedTestTexts();
  if (tests.length === 0) {
    return null;
  }
  return (
    <Section title={title ?? t('tests')}>
      <ListCard>
        {tests.map((test) => (
          <TestRow key={test.id} test={test} />
        ))}
      </ListCard>
    </Section>
  );
}
