import { type RolloverPreview, runRollover } from '@sis/contract/rollover';
import type { SchoolStructure } from '@sis/contract/school-structure';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useToday } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { useDraft } from '../../sync/use-draft.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { useRefetchTopics } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { SwitchRow } from '../../ui/choice-row.tsx';
import { useConfirm } from '../../ui/confirm.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { ClassDecisionSheet } from './class-decision-sheet.tsx';
import {
  applyDecision,
  type ClassDecision,
  type DecidedClass,
  OUTCOMES,
  sumCounts,
} from './class-decisions.ts';
import { ClassTable } from './class-table.tsx';
import { useRolloverTexts } from './texts.ts';

const formSchema = runRollover.input.pick(['copiesCourses']);

function listNextClassNames({ nextYear }: RolloverPreview, classes: DecidedClass[]): string[] {
  const successorNames = classes.filter(({ plan }) => !plan.isFinal).map(({ plan }) => plan.name);
  const exceptionNames = classes
    .flatMap(({ exceptions }) => exceptions)
    .flatMap(({ className }) => className ?? []);
  return [...new Set([...nextYear.classNames, ...successorNames, ...exceptionNames])];
}

export function RolloverForm({
  preview,
  structure,
}: {
  preview: RolloverPreview;
  structure: SchoolStructure;
}): ReactNode {
  const t = useRolloverTexts();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const refetchTopics = useRefetchTopics();
  const { mutate } = useMutation(runRollover);
  const isTooEarly = useToday() < preview.availableFrom;
  const decisions = useDraft<Record<string, ClassDecision>>(`rollover/${structure.year.id}`);
  const [editedClass, setEditedClass] = useState<DecidedClass>();
  const classes = preview.classes.map((source) =>
    applyDecision(source, decisions.value?.[source.proposal.classId]),
  );
  const counts = sumCounts(classes);
  const { id: nextYearId, name, startDate } = preview.nextYear;

  const form = useForm({
    schema: formSchema,
    initialValues: { copiesCourses: false },
    async onSubmit({ copiesCourses }) {
      const isConfirmed = await confirm({
        title: t('confirmTitle', { name }),
        message: t('confirmMessage', counts),
        confirmLabel: t('confirm'),
      });
      if (!isConfirmed) {
        return;
      }
      await mutate({
        schoolYearId: structure.year.id,
        classes: classes.map(({ plan }) => plan),
        exceptions: classes.flatMap(({ exceptions }) => exceptions),
        copiesCourses,
      });
      await refetchTopics(['school']);
      decisions.discard();
    },
  });

  return (
    <Screen
      width="wide"
      title={t('title')}
      subtitle={t('subtitle', { name, date: formatDate(startDate) })}
      footer={
        <Stack flex={1} gap={8}>
          <FormError message={form.error} />
          <Button
            label={t('run', { name })}
            disabled={isTooEarly}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Stack>
      }
    >
      {isTooEarly ? (
        <Banner
          tone="warning"
          message={t('tooEarly', { date: formatDate(preview.availableFrom) })}
        />
      ) : (
        <Banner message={t(nextYearId ? 'laterRunIntro' : 'intro')} />
      )}
      <Row align="stretch">
        {OUTCOMES.map((outcome) => (
          <StatTile key={outcome} label={t(outcome)} value={counts[outcome]} />
        ))}
      </Row>
      <ClassTable structure={structure} classes={classes} onClassPress={setEditedClass} />
      {nextYearId === null && (
        <Card>
          <SwitchRow
            label={t('copiesCourses')}
            hint={t('copiesCoursesHint')}
            {...form.bindField('copiesCourses')}
          />
        </Card>
      )}
      {editedClass && (
        <ClassDecisionSheet
          structure={structure}
          source={editedClass}
          otherClassNames={listNextClassNames(preview, classes).filter(
            (className) => ![editedClass.name, editedClass.plan.name].includes(className),
          )}
          onDecide={(decision) =>
            decisions.save({ ...decisions.value, [decision.plan.classId]: decision })
          }
          onClose={() => setEditedClass(undefined)}
        />
      )}
    </Screen>
  );
}
