import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS } from '../../ui/theme.ts';
import { useUpdateTexts } from './texts.ts';
import { useUpdateMonitor } from './update-monitor.ts';

/** Marks the Settings tab while a downloaded version waits. */
export function UpdateDot(): ReactNode {
  const t = useUpdateTexts();
  const styles = useStyles();
  const { status } = useUpdateMonitor();
  return status === 'ready' && <View role="img" aria-label={t('readyBadge')} style={styles.dot} />;
}

const useStyles = defineStyles(({ tones }) => ({
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.foreground,
  },
}));
