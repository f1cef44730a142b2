import { countDaysBetween, type IsoDate, listDates } from '@sis/rules/dates';
import { listRunningAverages } from '@sis/rules/grade-insights';
import { getGradeHundredths } from '@sis/rules/grades';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { useFormatters } from '../../../i18n/format.ts';
import { Card } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, FONT_FAMILY, RADIUS, useTheme } from '../../../ui/theme.ts';
import { useGradeTexts } from '../../grades/texts.ts';
import type { SubjectContentProps } from '../subject-screen.tsx';
import { useInsightTexts } from '../texts.ts';

const HEIGHT = 200;
const PADDING = { top: 12, right: 12, bottom: 32, left: 24 };
const AXIS_GRADES = [1, 2, 3, 4, 5];
const GRADE_STEP_HEIGHT = (HEIGHT - PADDING.top - PADDING.bottom) / (AXIS_GRADES.length - 1);
const GRADE_OPACITY = 0.5;

/** The best grade, 1, is at the top. */
function getY(hundredths: number): number {
  return PADDING.top + (hundredths / 100 - 1) * GRADE_STEP_HEIGHT;
}

/** The area of a grade's circle is proportional to its weight. */
function getRadius(weight: number): number {
  return 3.2 * Math.sqrt(weight);
}

export function AverageChart({ grades, semester }: SubjectContentProps): ReactNode {
  const t = useInsightTexts();
  const gradeTexts = useGradeTexts();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { formatAverage, formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const { startDate, endDate } = semester;
  const averages = listRunningAverages(grades);
  const monthStarts = listDates(startDate, endDate).filter((date) => date.endsWith('-01'));
  const labelProps = { fill: colors.mutedText, fontSize: 12, fontFamily: FONT_FAMILY };
  const description = averages
    .map(
      ({ date, averageHundredths }) =>
        `${formatDate(date, 'dayMonthName')} ${formatAverage(averageHundredths)}`,
    )
    .join('; ');

  function getX(date: IsoDate): number {
    const fraction = countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
    return PADDING.left + fraction * (width - PADDING.left - PADDING.right);
  }

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('chartLabel', { points: description })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {AXIS_GRADES.map((grade) => (
              <G key={grade} transform={`translate(0 ${getY(grade * 100)})`}>
                <Line x1={PADDING.left} x2={width - PADDING.right} stroke={colors.border} />
                <SvgText {...labelProps} y={4}>
                  {grade}
                </SvgText>
              </G>
            ))}
            {monthStarts.map((date) => (
              <SvgText key={date} {...labelProps} x={getX(date)} y={HEIGHT - 4} textAnchor="middle">
                {formatDate(date, 'dayMonth')}
              </SvgText>
            ))}
            {grades.map(({ id, date, value, weight }) => {
              const hundredths = getGradeHundredths(value);
              return (
                hundredths !== null && (
                  <Circle
                    key={id}
                    cx={getX(date)}
                    cy={getY(hundredths)}
                    r={getRadius(weight)}
                    fill={colors.mutedText}
                    opacity={GRADE_OPACITY}
                  />
                )
              );
            })}
            <Polyline
              points={averages
                .map(({ date, averageHundredths }) => `${getX(date)},${getY(averageHundredths)}`)
                .join(' ')}
              fill="none"
              stroke={tones.primary.foreground}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {averages.map(({ date, averageHundredths }) => (
              <Circle
                key={date}
                cx={getX(date)}
                cy={getY(averageHundredths)}
                r={3}
                fill={tones.primary.foreground}
              />
            ))}
          </Svg>
        )}
      </View>
      <Row aria-hidden>
        <View style={styles.averageSwatch} />
        <Text variant="caption" color="muted">
          {gradeTexts('average')}
        </Text>
        <View style={styles.gradeSwatch} />
        <Text variant="caption" color="muted" style={styles.gradeLegend}>
          {t('gradeLegend')}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  chart: { height: HEIGHT },
  averageSwatch: {
    width: 16,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.foreground,
  },
  gradeSwatch: {
    width: 10,
    height: 10,
    marginLeft: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedText,
    opacity: GRADE_OPACITY,
  },
  gradeLegend: { flex: 1 },
}));
