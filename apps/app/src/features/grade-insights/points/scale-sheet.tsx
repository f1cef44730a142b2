import { setPointsScale } from '@sis/contract/grade-insights';
import { isMinusMark } from '@sis/rules/grades';
import type { ScaleStep } from '@sis/rules/points-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button } from '../../../ui/button.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { NumberField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { usePointsTexts } from './texts.ts';

interface ScaleSheetProps {
  steps: ScaleStep[];
  onSaved: (steps: ScaleStep[]) => void;
  onClose: () => void;
}

export function ScaleSheet({ steps, onSaved, onClose }: ScaleSheetProps): ReactNode {
  const t = usePointsTexts();
  const common = useCommonTexts();
  const { allowsMinusMarks } = useProfile().school;
  const { mutate } = useMutation(setPointsScale);
  const form = useForm({
    schema: setPointsScale.input,
    initialValues: { steps },
    async onSubmit(values) {
      await mutate(values);
      onSaved(values.steps);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('scaleTitle')}
      onClose={onClose}
      footer={<Button label={common('save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <Text variant="caption" color="muted">
        {t('scaleHint')}
      </Text>
      <Row wrap gap={12} align="flex-start">
        {steps.map(
          ({ value }, index) =>
            (allowsMinusMarks || !isMinusMark(value)) && (
              <View key={value} style={styles.field}>
                <NumberField
                  {...form.bindField(`steps.${index}.minPercent`)}
                  label={t('stepLabel', { value })}
                  placeholder={isMinusMark(value) ? t('unused') : undefined}
                />
              </View>
            ),
        )}
      </Row>
      <FormError message={form.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: '40%', flexGrow: 1 } });
