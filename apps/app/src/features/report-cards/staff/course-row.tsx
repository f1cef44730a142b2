import { type CourseResults, saveFinalGrade } from '@sis/contract/report-cards';
import { formatRosterName } from '@sis/rules/names';
import { type FinalGrade, isFinalGrade, proposeResult } from '@sis/rules/results';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useRefetchTopics } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { IconButton } from '../../../ui/button.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useTerms } from '../use-terms.ts';
import { GradePicker, ResultChip } from './result-chip.tsx';
import { useAverageText } from './result-sheet.tsx';
import { useStaffTexts } from './texts.ts';

type CourseStudent = CourseResults['students'][number];

export function IssuedResultRow({ student }: { student: CourseStudent }): ReactNode {
  const { result, verbalText } = student;
  return (
    <ListRow
      title={formatRosterName(student)}
      subtitle={useAverageText(student.averageHundredths)}
      trailing={result && <ResultChip isConfirmed result={result} />}
    >
      {verbalText !== '' && <Text variant="caption">{verbalText}</Text>}
    </ListRow>
  );
}

interface EditableResultRowProps {
  student: CourseStudent;
  courseKey: { courseId: string; semesterId: string };
  onOpenEditor: () => void;
}

export function EditableResultRow({
  student,
  courseKey,
  onOpenEditor,
}: EditableResultRowProps): ReactNode {
  const t = useStaffTexts();
  const isWideLayout = useIsWideLayout();
  const { describeResult } = useTerms();
  const averageText = useAverageText(student.averageHundredths);
  const { mutate } = useMutation(saveFinalGrade);
  const refetchTopics = useRefetchTopics();
  // Shown from the tap until the saved result has been read back.
  const [savingGrade, setSavingGrade] = useState<FinalGrade | null>(null);
  const name = formatRosterName(student);
  const result = savingGrade ?? student.result;

  async function saveGrade(grade: FinalGrade): Promise<void> {
    setSavingGrade(grade);
    try {
      await mutate({
        ...courseKey,
        studentId: student.id,
        result: grade,
        verbalText: student.verbalText,
      });
      await refetchTopics(saveFinalGrade.topics);
    } catch (error) {
      showErrorToast(error);
    }
    setSavingGrade((latestGrade) => (latestGrade === grade ? null : latestGrade));
  }

  return (
    <View style={[styles.row, isWideLayout && styles.wideRow]}>
      <Stack flex={isWideLayout ? 1 : undefined} gap={4}>
        <Row wrap justify="space-between" gap={4}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {averageText}
          </Text>
        </Row>
        {result && !isFinalGrade(result) && (
          <Row>
            <Badge tone="primary" label={describeResult(result)} />
          </Row>
        )}
        {student.verbalText !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {student.verbalText}
          </Text>
        )}
      </Stack>
      <Row gap={4}>
        <View style={styles.picker}>
          <GradePicker
            label={name}
            value={result}
            proposal={proposeResult(student.averageHundredths)}
            onChange={saveGrade}
          />
        </View>
        <IconButton
          variant="plain"
          tone="neutral"
          icon={EllipsisVertical}
          label={t('moreOptions', { name })}
          onPress={onOpenEditor}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  picker: { flexGrow: 1 },
});
