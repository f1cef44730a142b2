import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, type Tone, useTheme } from './theme.ts';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ReactNode;
}

export function Banner({ message, title, tone = 'primary', icon, action }: BannerProps): ReactNode {
  const { colors, tones } = useTheme();
  // The neutral tone's background is too close to the page colour.
  const backgroundColor = tone === 'neutral' ? colors.track : tones[tone].background;
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Row role={isAlert ? 'alert' : 'status'} gap={12} style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={tone} />
      <Stack flex={1} gap={0}>
        {Boolean(title) && (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, paddingHorizontal: 16, paddingVertical: 12 },
});
