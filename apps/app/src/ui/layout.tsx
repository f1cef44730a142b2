import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  /** A multiple of four. */
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** Lays its children out vertically. */
export function Stack({ gap = 12, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({
  gap = 8,
  align = 'center',
  wrap = false,
  style,
  ...props
}: RowProps): ReactNode {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack {...props} gap={gap} align={align} style={[rowStyle, style]} />;
}
