import { getSetupProgress, type SetupProgress } from '@sis/contract/school-setup';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useToday } from '../../../shell/school-time.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card, ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { useSchoolYearId } from '../../admin/use-school-year-id.ts';
import { useClassTexts } from '../classes/texts.ts';
import { Columns } from '../columns.tsx';
import { SchoolYearPill } from '../school-year-pill.tsx';
import { listSteps, type Step } from './steps.ts';
import { useChecklistTexts } from './texts.ts';

function ImportCard(): ReactNode {
  const t = useChecklistTexts();
  const [, setParams] = useScreenParams<'Admin'>();
  return (
    <Card>
      <Stack gap={4}>
        <Text variant="strong">{t('importTitle')}</Text>
        <Text variant="caption" color="muted">
          {t('importMessage')}
        </Text>
      </Stack>
      <Button
        variant="soft"
        icon={FileUp}
        label={t('importAction')}
        onPress={() => setParams({ section: 'import' })}
      />
    </Card>
  );
}

function AttentionCard({ progress }: { progress: SetupProgress }): ReactNode {
  const t = useChecklistTexts();
  const classTexts = useClassTexts();
  const [, setParams] = useScreenParams<'Admin'>();
  const { classWithoutTeacherCount, emptyGroupCount } = progress;
  const icon = <IconTile icon={TriangleAlert} tone="warning" />;
  if (classWithoutTeacherCount + emptyGroupCount === 0) {
    return null;
  }
  return (
    <ListCard role="group" aria-label={t('attention')}>
      {emptyGroupCount > 0 && (
        <ListRow
          leading={icon}
          title={classTexts('emptyGroups', { count: emptyGroupCount })}
          subtitle={classTexts('emptyGroupsHint')}
          onPress={() => setParams({ section: 'classes', list: 'groups' })}
        />
      )}
      {classWithoutTeacherCount > 0 && (
        <ListRow
          leading={icon}
          title={classTexts('classesWithoutTeacher', { count: classWithoutTeacherCount })}
          subtitle={classTexts('classesWithoutTeacherHint')}
          onPress={() => setParams({ section: 'classes', list: 'classes' })}
        />
      )}
    </ListCard>
  );
}

function StepRow({ step, isNext }: { step: Step; isNext: boolean }): ReactNode {
  const t = useChecklistTexts();
  const common = useCommonTexts();
  const { navigate } = useNavigator();
  const [, setParams] = useScreenParams<'Admin'>();
  const schoolYearId = useSchoolYearId();
  const today = useToday();
  const startDate =
    useProfile().semesters.find((semester) => semester.schoolYearId === schoolYearId)?.startDate ??
    today;
  const isWideLayout = useIsWideLayout();
  const pendingTone = isNext ? 'primary' : 'neutral';

  function openStep(): void {
    if (step.target === 'Timetable') {
      navigate('Timetable', { view: 'class', week: startDate > today ? startDate : undefined });
    } else {
      setParams(step.target);
    }
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={step.isDone ? Check : step.icon}
          tone={step.isDone ? 'success' : pendingTone}
        />
      }
      title={t(step.id)}
      subtitle={
        step.isDone ? t(`${step.id}Summary`, { count: step.count ?? 0 }) : t(`${step.id}Hint`)
      }
      trailing={step.isDone && isWideLayout && <Badge tone="success" label={common('done')} />}
      onPress={openStep}
    />
  );
}

function Checklist({ progress }: { progress: SetupProgress }): ReactNode {
  const t = useChecklistTexts();
  const isWideLayout = useIsWideLayout();
  const steps = listSteps(progress);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const progressText = t('progress', { done: doneCount, total: steps.length });
  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Stack gap={2}>
            <Text role="heading" aria-level={2} variant="heading">
              {t(progress.isRunning ? 'runningTitle' : 'title')}
            </Text>
            <Text variant="caption" color="muted">
              {progressText}
            </Text>
          </Stack>
          <SchoolYearPill />
        </Row>
        <ProgressBar
          label={progressText}
          fraction={doneCount / steps.length}
          tone={nextStep ? 'primary' : 'success'}
        />
      </Card>
      {!isWideLayout && <ImportCard />}
      <Columns
        ratio={2}
        left={
          <ListCard>
            {steps.map((step) => (
              <StepRow key={step.id} step={step} isNext={step === nextStep} />
            ))}
          </ListCard>
        }
        right={
          <>
            {isWideLayout && <ImportCard />}
            <AttentionCard progress={progress} />
          </>
        }
      />
    </>
  );
}

export function ChecklistSection(): ReactNode {
  const query = useQuery(getSetupProgress, { schoolYearId: useSchoolYearId() });
  return <QueryView query={query}>{(progress) => <Checklist progress={progress} />}</QueryView>;
}
