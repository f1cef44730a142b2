import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { defineStyles, RADIUS } from './theme.ts';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="strong" color="primary" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
