import {
  getPlannedTest,
  getTestColumn,
  type PlannedTest,
  withdrawPlannedTest,
} from '@sis/contract/planned-tests';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { useFetchQuery, useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { LinkedText } from '../../ui/linked-text.tsx';
import { Text } from '../../ui/text.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useGradeTexts } from '../grades/texts.ts';
import { useColumnEntry } from '../grades/use-column-entry.ts';
import { useTestSlotLabel } from './test-list.tsx';
import { usePlannedTestTexts } from './texts.ts';

function TestFacts({ test }: { test: PlannedTest }): ReactNode {
  const t = usePlannedTestTexts();
  const gradeTexts = useGradeTexts();
  const slotLabel = useTestSlotLabel(test);
  return (
    <>
      {!test.lesson && (
        <Banner tone="warning" title={t('needsDate')} message={t('needsDateMessage')} />
      )}
      {test.isMoved && <Banner message={t('moved')} />}
      <Card>
        <Row gap={12}>
          <IconTile icon={PencilLine} size={44} />
          <Stack flex={1} gap={2}>
            <Text variant="heading">{test.title}</Text>
            <Text>{slotLabel}</Text>
            <Text variant="caption" color="muted">
              {joinParts(
                gradeTexts(test.type),
                gradeTexts('weightNumber', { weight: test.weight }),
              )}
            </Text>
          </Stack>
        </Row>
      </Card>
      {Boolean(test.description) && (
        <Section title={t('description')}>
          <Card>
            <LinkedText body={test.description} />
          </Card>
        </Section>
      )}
    </>
  );
}

function WithdrawButton({ testId }: { testId: string }): ReactNode {
  const t = usePlannedTestTexts();
  const runConfirmedAction = useConfirmedAction();
  const { goBack } = useNavigator();
  const { mutate, isPending } = useMutation(withdrawPlannedTest);

  function withdrawTest(): Promise<void> {
    return runConfirmedAction({
      label: t('withdraw'),
      message: t('withdrawMessage'),
      isDestructive: true,
      run: () => mutate({ testId }).then(goBack),
    });
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      label={t('withdraw')}
      isBusy={isPending}
      onPress={withdrawTest}
    />
  );
}

function TestActions({ test }: { test: PlannedTest }): ReactNode {
  const t = usePlannedTestTexts();
  const common = useCommonTexts();
  const today = useToday();
  const { navigate } = useNavigator();
  const fetchQuery = useFetchQuery();
  const { id: testId, courseId, title, type, weight, lesson, hasGradeColumn } = test;
  const grading = useColumnEntry(() => fetchQuery(getTestColumn, { testId }), {
    courseId,
    title,
    type,
    weight: String(weight),
    entryId: lesson?.entryId,
  });
  const canGrade = hasGradeColumn || (lesson !== null && test.date <= today);

  return (
    <>
      {!hasGradeColumn && (
        <Button
          flex={canGrade ? undefined : 1}
          variant={canGrade ? 'soft' : 'solid'}
          label={lesson ? common('edit') : t('reschedule')}
          onPress={() => navigate('EditPlannedTest', { testId })}
        />
      )}
      {canGrade && (
        <Button
          flex={1}
          icon={GraduationCap}
          label={t('enterGrades')}
          isBusy={grading.isPending}
          onPress={() => grading.openGradeEntry().catch(showErrorToast)}
        />
      )}
    </>
  );
}

export function TestScreen(): ReactNode {
  const t = usePlannedTestTexts();
  const [{ testId }] = useScreenParams<'PlannedTest'>();
  const query = useQuery(getPlannedTest, { testId });
  const { data } = query;
  return (
    <Screen
      title={t('test')}
      subtitle={data && joinParts(data.subjectName, data.audienceName)}
      footer={data?.canManage && <TestActions test={data} />}
    >
      <QueryView query={query}>{(test) => <TestFacts test={test} />}</QueryView>
      {data?.canManage && !data.hasGradeColumn && <WithdrawButton testId={testId} />}
    </Screen>
  );
}
