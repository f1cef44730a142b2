import { Platform } from 'react-native';
import { defineStyles, RADIUS } from '../../../ui/theme.ts';

export const useSecretStyles = defineStyles(({ tones }) => ({
  secret: {
    padding: 12,
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.background,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 26,
  },
}));
