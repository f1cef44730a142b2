import { getPointsScale } from '@sis/contract/grade-insights';
import { computeMinPoints, type ScaleStep } from '@sis/rules/points-scale';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { SwitchRow } from '../../../ui/choice-row.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { ScaleSheet } from './scale-sheet.tsx';
import { usePointsTexts } from './texts.ts';
import type { PointsConversion } from './use-points-conversion.ts';

function ScaleSummary({
  steps,
  maxPoints,
}: {
  steps: ScaleStep[];
  maxPoints: number | null;
}): ReactNode {
  const t = usePointsTexts();
  const { formatNumber } = useFormatters();
  return (
    <Row wrap gap={0} align="flex-start">
      {steps.map(
        ({ value, minPercent }) =>
          minPercent !== null && (
            <Stack key={value} gap={2} align="center" style={styles.step}>
              <GradeChip text={value} />
              <Text variant="label">{t('percent', { percent: formatNumber(minPercent) })}</Text>
              {maxPoints !== null && maxPoints > 0 && (
                <Text variant="caption" color="muted" align="center">
                  {t('fromPoints', {
                    points: formatNumber(computeMinPoints(minPercent, maxPoints)),
                  })}
                </Text>
              )}
            </Stack>
          ),
      )}
    </Row>
  );
}

interface ConversionControlsProps {
  conversion: PointsConversion;
  maxPoints: number | null;
}

export function ConversionControls({ conversion, maxPoints }: ConversionControlsProps): ReactNode {
  const { steps, overrideCount, setSteps, resetOverrides } = conversion;
  const t = usePointsTexts();
  const { data: storedScale, error } = useQuery(getPointsScale, {});
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SwitchRow
        label={t('convert')}
        hint={error && !steps ? getErrorMessage(error) : t('convertHint')}
        value={steps !== null}
        disabled={!steps && !storedScale}
        onChange={(isOn) => setSteps(isOn && storedScale ? storedScale.steps : null)}
      />
      {steps && (
        <>
          <ScaleSummary steps={steps} maxPoints={maxPoints} />
          <Row wrap>
            <Button
              variant="soft"
              label={t('editScale')}
              onPress={() => setIsEditing(true)}
              style={styles.action}
            />
            {overrideCount > 0 && (
              <Button
                variant="soft"
                tone="neutral"
                label={t('resetOverrides', { number: overrideCount })}
                onPress={resetOverrides}
                style={styles.action}
              />
            )}
          </Row>
          {isEditing && (
            <ScaleSheet steps={steps} onSaved={setSteps} onClose={() => setIsEditing(false)} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { width: '25%', paddingVertical: 4 },
  action: { flexGrow: 1 },
});
