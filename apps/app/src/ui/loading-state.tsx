import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { ListCard } from './card.tsx';
import { defineStyles, RADIUS } from './theme.ts';

const LINE_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

/** The outline of a list, shown until its data arrives. */
export function LoadingState(): ReactNode {
  const styles = useStyles();
  const t = useCommonTexts();
  return (
    <ListCard accessible role="progressbar" aria-label={t('loading')}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.secondLine]} />
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { padding: 16, gap: 8 },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  secondLine: { width: '80%', opacity: 0.6 },
}));
