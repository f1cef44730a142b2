import { getFinalGradeHistory, saveFinalGrade } from '@sis/contract/report-cards';
import type { Decision } from '@sis/contract/report-cards-schemas';
import type { Input } from '@sis/contract/route';
import { formatRosterName, type PersonName } from '@sis/rules/names';
import { getLocalTime } from '@sis/rules/local-time';
import { isFinalGrade, type SubjectResult } from '@sis/rules/results';
import type { ReactNode } from 'react';
import { formatTime, useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useSchoolTimeZone } from '../../../shell/school-time.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/card.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useTerms } from '../use-terms.ts';
import { ResultSheet, useAverageText } from './result-sheet.tsx';
import { useStaffTexts } from './texts.ts';

function ResultHistory({ gradeKey }: { gradeKey: Input<typeof getFinalGradeHistory> }): ReactNode {
  const t = useStaffTexts();
  const timeZone = useSchoolTimeZone();
  const { formatDate } = useFormatters();
  const { describeResult } = useTerms();
  const changes = useQuery(getFinalGradeHistory, gradeKey).data?.changes ?? [];

  function formatResult(result: SubjectResult | null): string {
    if (result === null) {
      return t('unconfirmed');
    }
    return isFinalGrade(result) ? result : describeResult(result);
  }

  function formatInstant(instant: string): string {
    const { date, time } = getLocalTime(new Date(instant), timeZone);
    return `${formatDate(date, 'numeric')} ${formatTime(time)}`;
  }

  return (
    changes.length > 0 && (
      <Section title={t('history')}>
        {changes.map(({ id, oldResult, newResult, authorName, changedAt }) => (
          <Stack key={id} gap={0}>
            <Text>
              {oldResult === newResult
                ? t('verbalText')
                : `${formatResult(oldResult)} → ${formatResult(newResult)}`}
            </Text>
            <Text variant="caption" color="muted">
              {joinParts(authorName ?? t('operator'), formatInstant(changedAt))}
            </Text>
          </Stack>
        ))}
      </Section>
    )
  );
}

interface FinalGradeSheetProps {
  semesterId: string;
  student: PersonName & { id: string };
  subject: Decision & {
    subjectId: string;
    name: string;
    averageHundredths: number | null;
    isConfirmed: boolean;
  };
  onClose: () => void;
}

export function FinalGradeEditor({
  semesterId,
  student,
  subject,
  courseId,
  allowedResults,
  onClose,
}: FinalGradeSheetProps & {
  courseId: string;
  allowedResults: readonly SubjectResult[];
}): ReactNode {
  const t = useStaffTexts();
  const { mutate } = useMutation(saveFinalGrade);
  const { subjectId } = subject;
  const studentId = student.id;
  const saveDecision = (decision: Decision): Promise<unknown> =>
    mutate({ semesterId, courseId, studentId, ...decision });

  return (
    <ResultSheet
      title={formatRosterName(student)}
      subjectName={subject.name}
      draftKey={`finalGrade:${semesterId}:${studentId}:${subjectId}`}
      current={subject}
      allowedResults={allowedResults}
      onSave={saveDecision}
      onClose={onClose}
      secondaryAction={
        subject.isConfirmed && (
          <Button
            variant="soft"
            tone="neutral"
            label={t('withdraw')}
            onPress={() =>
              saveDecision({ result: null, verbalText: '' }).then(onClose, showErrorToast)
            }
          />
        )
      }
    >
      <ResultHistory gradeKey={{ semesterId, studentId, subjectId }} />
    </ResultSheet>
  );
}

export function FinalGradeDetail({
  semesterId,
  student,
  subject,
  notice,
  onClose,
}: FinalGradeSheetProps & { notice: string }): ReactNode {
  const t = useStaffTexts();
  const { describeResult } = useTerms();
  const { subjectId, name, result, verbalText, isConfirmed } = subject;
  const averageText = useAverageText(subject.averageHundredths);
  return (
    <Sheet
      title={formatRosterName(student)}
      subtitle={joinParts(name, averageText)}
      onClose={onClose}
    >
      <Text variant="heading">
        {joinParts(
          result ? describeResult(result) : t('omitted'),
          !isConfirmed && t('unconfirmed'),
        )}
      </Text>
      {verbalText !== '' && <Text>{verbalText}</Text>}
      <Text variant="caption" color="muted">
        {notice}
      </Text>
      <ResultHistory gradeKey={{ semesterId, studentId: student.id, subjectId }} />
    </Sheet>
  );
}
