import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { Text } from './text.tsx';
import { defineStyles, TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** Keeps part of the previous tab visible, which shows that the strip scrolls. */
const SCROLL_MARGIN = 96;

interface TabStripProps<Id> {
  label: string;
  tabs: readonly { id: Id; title: string }[];
  selectedId: Id | undefined;
  onSelect: (id: Id) => void;
}

/** Switches between the sections of one screen. A `SegmentedControl` filters within a section. */
export function TabStrip<Id extends string>({
  label,
  tabs,
  selectedId,
  onSelect,
}: TabStripProps<Id>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Id, number>>>({});
  const selectedOffset = (selectedId ? offsets[selectedId] : undefined) ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map(({ id, title }) => (
            <Touchable
              key={id}
              role="tab"
              aria-selected={id === selectedId}
              onPress={() => onSelect(id)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((current) => ({ ...current, [id]: layout.x }))
              }
              style={[styles.tab, id === selectedId && styles.selectedTab]}
            >
              <Text
                variant={id === selectedId ? 'strong' : 'body'}
                color={id === selectedId ? 'primary' : 'muted'}
              >
                {title}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { flexDirection: 'row', gap: 22, paddingHorizontal: 4 },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: tones.primary.foreground },
}));
