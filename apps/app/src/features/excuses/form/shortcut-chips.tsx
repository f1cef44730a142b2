import type { ReactNode } from 'react';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

interface ShortcutChipsProps {
  label: string;
  shortcuts: { label: string; isSelected: boolean; onPress: () => void }[];
}

/** Common values that fill the fields below them with one tap. */
export function ShortcutChips({ label, shortcuts }: ShortcutChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {shortcuts.map((shortcut) => (
        <Touchable
          key={shortcut.label}
          role="radio"
          aria-checked={shortcut.isSelected}
          style={[styles.chip, shortcut.isSelected && styles.selected]}
          onPress={shortcut.onPress}
        >
          <Text variant="label" color={shortcut.isSelected ? 'onSolid' : 'default'}>
            {shortcut.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.foreground },
}));
