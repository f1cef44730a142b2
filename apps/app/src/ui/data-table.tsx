import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { TitledCard } from './card.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { ListPager } from './list-pager.tsx';
import { ListRow } from './list-row.tsx';
import { Text } from './text.tsx';
import { defineStyles, TOUCH_TARGET, useIsWideLayout } from './theme.ts';
import { TouchableRow } from './touchable.tsx';

const DEFAULT_PAGE_SIZE = 40;

export interface DataColumn<Item> {
  /** Unique within the table. */
  title: string;
  /** The column's share of the width; 1 by default. */
  flex?: number;
  /** A string or a number is wrapped in `Text`, which is bold in the first column. */
  renderCell: (item: Item) => ReactNode;
}

interface DataTableProps<Item> {
  title?: string;
  /** Shown beside `title`. */
  action?: ReactNode;
  items: readonly Item[];
  getKey: (item: Item) => string;
  columns: readonly DataColumn<Item>[];
  /** The `ListRow` that replaces the columns on a phone. */
  getPhoneRow: (item: Item) => Omit<ComponentProps<typeof ListRow>, 'onPress'>;
  /** Cells must hold no control when this is set. */
  onItemPress?: (item: Item) => unknown;
  /** Shown when `items` is empty; "Nothing found" by default. */
  emptyState?: ReactNode;
  pageSize?: number;
}

function HeaderRow<Item>({
  columns,
  onItemPress,
}: Pick<DataTableProps<Item>, 'columns' | 'onItemPress'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.headerRow, onItemPress && styles.chevronInset]}>
      {columns.map(({ title, flex = 1 }) => (
        <Text key={title} variant="label" color="muted" style={{ flex }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: readonly DataColumn<Item>[];
  onPress?: () => unknown;
}

function TableRow<Item>({ item, columns, onPress }: TableRowProps<Item>): ReactNode {
  const styles = useStyles();
  const cells = columns.map(({ title, flex = 1, renderCell }, index) => {
    const content = renderCell(item);
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <Row key={title} flex={flex}>
        {isText ? (
          <Text variant={index === 0 ? 'strong' : 'body'} numberOfLines={2} style={styles.cellText}>
            {content}
          </Text>
        ) : (
          content
        )}
      </Row>
    );
  });
  if (!onPress) {
    return <View style={styles.row}>{cells}</View>;
  }
  return (
    <TouchableRow onPress={onPress} style={[styles.row, styles.chevronInset]}>
      {cells}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} color="muted" size={16} />
      </View>
    </TouchableRow>
  );
}

/** A paged card of items: a table in the wide layout and list rows on a phone. */
export function DataTable<Item>({
  title,
  action,
  items,
  getKey,
  columns,
  getPhoneRow,
  onItemPress,
  emptyState,
  pageSize = DEFAULT_PAGE_SIZE,
}: DataTableProps<Item>): ReactNode {
  const styles = useStyles();
  const common = useCommonTexts();
  const isWideLayout = useIsWideLayout();
  const [requestedPageIndex, setPageIndex] = useState(0);
  // A filter can shorten `items` to less than the requested page.
  const pageIndex = requestedPageIndex * pageSize < items.length ? requestedPageIndex : 0;
  const pageItems = items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);

  function renderItem(item: Item): ReactNode {
    const onPress = onItemPress && ((): unknown => onItemPress(item));
    return isWideLayout ? (
      <TableRow key={getKey(item)} item={item} columns={columns} onPress={onPress} />
    ) : (
      <ListRow key={getKey(item)} {...getPhoneRow(item)} onPress={onPress} />
    );
  }

  return (
    <TitledCard title={title} action={action}>
      {isWideLayout && items.length > 0 && (
        <HeaderRow columns={columns} onItemPress={onItemPress} />
      )}
      {pageItems.map(renderItem)}
      {items.length === 0 &&
        (emptyState ?? (
          <Text color="muted" style={styles.noResults}>
            {common('noResults')}
          </Text>
        ))}
      <ListPager
        pageIndex={pageIndex}
        pageSize={pageSize}
        totalCount={items.length}
        onChange={setPageIndex}
      />
    </TitledCard>
  );
}

const useStyles = defineStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  headerRow: { minHeight: 36 },
  chevronInset: { paddingRight: 28 },
  chevron: { position: 'absolute', right: 8 },
  cellText: { fontSize: 14, fontVariant: ['tabular-nums'] },
  noResults: { padding: 16 },
}));
