import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, type Tone, useTheme } from './theme.ts';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].foreground;
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: RADIUS.pill },
}));
