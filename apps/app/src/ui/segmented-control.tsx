import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'default' : 'muted'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.track,
  },
  selected: { backgroundColor: colors.selectedSegment },
  label: { fontSize: 14 },
}));
