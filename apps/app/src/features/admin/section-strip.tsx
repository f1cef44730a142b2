import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { defineStyles, TOUCH_TARGET } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { SectionId } from './sections.ts';
import { useAdminTexts } from './texts.ts';

/** Keeps part of the previous tab visible, which shows that the strip scrolls. */
const SCROLL_MARGIN = 96;

interface SectionStripProps {
  sectionIds: readonly SectionId[];
  selectedId: SectionId | undefined;
  onSelect: (sectionId: SectionId) => void;
}

export function SectionStrip({ sectionIds, selectedId, onSelect }: SectionStripProps): ReactNode {
  const styles = useStyles();
  const t = useAdminTexts();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [offsets, setOffsets] = useState<Partial<Record<SectionId, number>>>({});
  const selectedOffset = (selectedId && offsets[selectedId]) ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('sections')} style={styles.tabs}>
          {sectionIds.map((id) => (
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
                {t(id)}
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
