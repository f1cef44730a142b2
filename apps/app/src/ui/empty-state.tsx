import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type IconComponent, IconTile } from './icon.tsx';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import type { Tone } from './theme.ts';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap={4}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: 420, paddingHorizontal: 16, paddingVertical: 40 },
});
