import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from '../../ui/theme.ts';

interface GradeChipProps {
  text: string;
  isLarge?: boolean;
  isHighlighted?: boolean;
}

export function GradeChip({ text, isLarge, isHighlighted }: GradeChipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isLarge && styles.large, isHighlighted && styles.highlighted]}>
      <Text
        align="center"
        variant={isLarge && text.length <= 2 ? 'heading' : 'label'}
        color={isHighlighted ? 'onSolid' : 'default'}
      >
        {isLarge ? text.replace('/', '\n/') : text}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  chip: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.neutral.background,
  },
  large: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, borderRadius: RADIUS.control },
  highlighted: { backgroundColor: tones.primary.foreground },
}));
