import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { defineStyles } from './theme.ts';
import { TouchableRow } from './touchable.tsx';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Must not hold a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Shown under the title. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** Marks the row whose detail is shown beside the list. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  isSelected,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Stack flex={1} gap={2}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <TouchableRow onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      {content}
      <Icon icon={ChevronRight} color="muted" size={18} />
    </TouchableRow>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  selected: { backgroundColor: tones.primary.background },
}));
