import {
  getReportCard,
  reissueReportCard,
  type ReportCardVersion,
} from '@sis/contract/report-cards';
import type { Input } from '@sis/contract/route';
import { formatRosterName } from '@sis/rules/names';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useDraft } from '../../../sync/use-draft.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { useConfirm } from '../../../ui/confirm.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { NumberField, TextField } from '../../../ui/text-field.tsx';
import { useReportCardTexts } from '../texts.ts';
import { useTerms } from '../use-terms.ts';
import { ConductField, MeasuresField } from './conduct-fields.tsx';
import { ResultChip } from './result-chip.tsx';
import { ResultSheet } from './result-sheet.tsx';
import { useStaffTexts } from './texts.ts';

type Reissue = Input<typeof reissueReportCard>;

export function ReissueScreen(): ReactNode {
  const t = useStaffTexts();
  const [{ studentId, semesterId }] = useScreenParams<'ReissueReportCard'>();
  const cardKey = { studentId, semesterId: useSemester(semesterId).id };
  const query = useQuery(getReportCard, cardKey);
  const card = query.data?.versions[0];
  return card ? (
    <ReissueForm key={card.version} card={card} cardKey={cardKey} />
  ) : (
    <Screen title={t('reissueTitle')}>
      <QueryView query={query}>
        {() => <Banner tone="neutral" message={getErrorMessage({ code: 'semester_not_closed' })} />}
      </QueryView>
    </Screen>
  );
}

interface ReissueFormProps {
  card: ReportCardVersion;
  cardKey: { studentId: string; semesterId: string };
}

function ReissueForm({ card: { content, version }, cardKey }: ReissueFormProps): ReactNode {
  const t = useStaffTexts();
  const cardTexts = useReportCardTexts();
  const confirm = useConfirm();
  const { goBack } = useNavigator();
  const { mutate } = useMutation(reissueReportCard);
  const draft = useDraft<Reissue>(`reissue:${cardKey.semesterId}:${cardKey.studentId}:${version}`);
  const { conduct, measures, excusedHours, unexcusedHours } = content;
  const form = useForm({
    schema: reissueReportCard.input,
    initialValues: {
      ...cardKey,
      baseVersion: version,
      reason: '',
      changedResults: [],
      conduct,
      measures,
      excusedHours,
      unexcusedHours,
    },
    // Declining the confirmation must keep the draft, so only onSubmit discards it.
    draft: { ...draft, discard: () => {} },
    async onSubmit(values) {
      if (
        await confirm({
          title: t('issueVersion'),
          message: t('reissueConfirmation'),
          confirmLabel: t('issue'),
        })
      ) {
        await mutate(values);
        draft.discard();
        goBack();
      }
    },
  });

  return (
    <Screen
      title={t('reissueTitle')}
      subtitle={joinParts(formatRosterName(content), content.className)}
      footer={
        <Button
          flex={1}
          label={t('issueVersion')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Banner message={t('reissueHint')} />
      <ChangedResultsField content={content} {...form.bindField('changedResults')} />
      <ConductField {...form.bindField('conduct')} />
      <MeasuresField {...form.bindField('measures')} />
      <Row align="flex-start">
        {(['excusedHours', 'unexcusedHours'] as const).map((field) => (
          <Stack key={field} flex={1}>
            <NumberField
              {...form.bindField(field)}
              label={`${cardTexts(field)} (h)`}
              onChange={(hours) => form.setValue(field, hours ?? 0)}
            />
          </Stack>
        ))}
      </Row>
      <TextField {...form.bindField('reason')} label={t('reissueReason')} />
      <FormError message={form.error} />
    </Screen>
  );
}

interface ChangedResultsFieldProps {
  content: ReportCardVersion['content'];
  value: Reissue['changedResults'];
  onChange: (changes: Reissue['changedResults']) => void;
}

function ChangedResultsField({
  content,
  value: changes,
  onChange,
}: ChangedResultsFieldProps): ReactNode {
  const t = useStaffTexts();
  const { rules, describeResult } = useTerms();
  const [editedSubjectId, setEditedSubjectId] = useState<string | null>(null);
  const [{ studentId, semesterId }] = useScreenParams<'ReissueReportCard'>();
  const subjects = content.subjects.map((subject) => {
    const change = changes.find(({ subjectId }) => subjectId === subject.subjectId);
    return { ...subject, ...change, isChanged: change !== undefined };
  });
  const editedSubject = subjects.find(({ subjectId }) => subjectId === editedSubjectId);

  return (
    <>
      <ListCard>
        {subjects.map(({ subjectId, name, result, isChanged }) => (
          <ListRow
            key={subjectId}
            title={name}
            subtitle={result ? describeResult(result) : t('omitted')}
            trailing={
              <Row>
                {isChanged && <Badge tone="warning" label={t('changed')} />}
                {result && <ResultChip isConfirmed result={result} />}
              </Row>
            }
            onPress={() => setEditedSubjectId(subjectId)}
          />
        ))}
      </ListCard>
      {editedSubject && (
        <ResultSheet
          title={formatRosterName(content)}
          subjectName={editedSubject.name}
          draftKey={`reissuedResult:${semesterId}:${studentId}:${editedSubject.subjectId}`}
          current={editedSubject}
          allowedResults={rules.allowedResults[content.schoolType]}
          onSave={(decision) =>
            onChange([
              ...changes.filter(({ subjectId }) => subjectId !== editedSubjectId),
              { subjectId: editedSubject.subjectId, ...decision },
            ])
          }
          onClose={() => setEditedSubjectId(null)}
        />
      )}
    </>
  );
}
