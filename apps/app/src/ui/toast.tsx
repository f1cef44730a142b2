import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../i18n/error-texts.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, useTheme } from './theme.ts';

type ToastType = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, info: 5000, error: 7000 };

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

interface ToastContentProps {
  message?: string;
  icon: IconComponent;
  tone: Tone;
}

function ToastContent({ message, icon, tone }: ToastContentProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].foreground;
  if (!message) {
    return null;
  }
  return (
    <Row role="status" style={[styles.toast, { backgroundColor }]}>
      <Icon icon={icon} color="onSolid" />
      <Text variant="strong" color="onSolid">
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastContent message={text1} icon={CircleCheck} tone="success" />,
  info: ({ text1 }) => <ToastContent message={text1} icon={Info} tone="neutral" />,
  error: ({ text1 }) => <ToastContent message={text1} icon={CircleAlert} tone="danger" />,
};

export function ToastHost(): ReactNode {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 520,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
});
