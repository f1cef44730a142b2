import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CONTROL_HEIGHT, type Tone } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useImportTexts } from './texts.ts';

const PAGE_SIZE = 50;

interface ExpandableRowProps<Item> {
  title: string;
  tone?: Tone;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  isInitiallyExpanded?: boolean;
}

/** A title with a count, which opens to list its items. */
export function ExpandableRow<Item>({
  title,
  tone,
  items,
  renderItem,
  isInitiallyExpanded = false,
}: ExpandableRowProps<Item>): ReactNode {
  const t = useImportTexts();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Badge label={String(items.length)} tone={tone} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
      </Touchable>
      {isExpanded && (
        <Stack gap={8} style={styles.items}>
          {items.slice(0, visibleCount).map((item, index) => (
            <Fragment key={index}>{renderItem(item)}</Fragment>
          ))}
          {items.length > visibleCount && (
            <Button
              variant="soft"
              label={t('showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Stack>
      )}
    </View>
  );
}

export interface SummaryList {
  title: string;
  tone: Tone;
  lines: string[];
}

const MAX_EXPANDED_WARNING_COUNT = 5;

/** Shows the `lists` that have lines. A short list of warnings starts open. */
export function SummaryLists({ lists }: { lists: SummaryList[] }): ReactNode {
  const filledLists = lists.filter(({ lines }) => lines.length > 0);
  if (filledLists.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {filledLists.map(({ title, tone, lines }) => (
        <ExpandableRow
          key={title}
          title={title}
          tone={tone}
          items={lines}
          isInitiallyExpanded={tone === 'warning' && lines.length <= MAX_EXPANDED_WARNING_COUNT}
          renderItem={(line) => <Text variant="caption">{line}</Text>}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
  },
  title: { flex: 1 },
  items: { paddingHorizontal: 16, paddingBottom: 12 },
});
