import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { Animated, RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { usePullToRefresh } from '../../../shell/screen.tsx';
import { Card } from '../../../ui/card.tsx';
import { ScrollPosition } from '../../../ui/scroll-position.tsx';
import { Text } from '../../../ui/text.tsx';
import { defineStyles, useIsWideLayout } from '../../../ui/theme.ts';

const SIZES = {
  narrow: {
    leadingWidth: 112,
    columnWidth: 53,
    trailingWidth: 60,
    headerHeight: 68,
    rowHeight: 48,
  },
  wide: { leadingWidth: 208, columnWidth: 84, trailingWidth: 84, headerHeight: 68, rowHeight: 44 },
};

/** Fits a whole number of columns, because a clipped "14,5/20" would read as "4,5/20". */
function fitColumnWidth(minWidth: number, viewportWidth: number): number {
  const columnCount = Math.floor(viewportWidth / minWidth);
  return columnCount === 0 ? minWidth : viewportWidth / columnCount;
}

interface FrozenTableProps<RowItem, ColumnItem> {
  rows: RowItem[];
  columns: ColumnItem[];
  /** The columns that are in view at first; the last ones by default. */
  initialScroll?: 'start' | 'end';
  sizes?: Partial<typeof SIZES.wide>;
  leadingTitle: string;
  trailingTitle: string;
  renderHeader: (column: ColumnItem) => ReactNode;
  renderLeading: (row: RowItem) => ReactNode;
  renderTrailing: (row: RowItem) => ReactNode;
  renderCell: (row: RowItem, column: ColumnItem) => ReactNode;
}

/** A table whose header, first and last column stay fixed. */
export function FrozenTable<RowItem extends { id: string }, ColumnItem extends { id: string }>({
  rows,
  columns,
  initialScroll = 'end',
  sizes: sizeOverrides,
  leadingTitle,
  trailingTitle,
  renderHeader,
  renderLeading,
  renderTrailing,
  renderCell,
}: FrozenTableProps<RowItem, ColumnItem>): ReactNode {
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh();
  const { fontScale } = useWindowDimensions();
  const sizes = { ...SIZES[useIsWideLayout() ? 'wide' : 'narrow'], ...sizeOverrides };
  const headerScroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const bodyScroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));

  const leadingStyle = [styles.leading, { width: sizes.leadingWidth }];
  const trailingStyle = [styles.trailing, { width: sizes.trailingWidth * fontScale }];
  const columnWidth = fitColumnWidth(sizes.columnWidth * fontScale, viewportWidth);
  const cellStyle = [styles.cell, { width: columnWidth }];

  function renderRows(renderContent: (row: RowItem) => ReactNode): ReactNode {
    return rows.map((row) => (
      <View key={row.id} style={[styles.row, { height: sizes.rowHeight * fontScale }]}>
        {renderContent(row)}
      </View>
    ));
  }

  function renderColumns(renderContent: (column: ColumnItem) => ReactNode): ReactNode {
    return columns.map((column) => (
      <View key={column.id} style={cellStyle}>
        {renderContent(column)}
      </View>
    ));
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.row, { height: sizes.headerHeight * fontScale }]}>
        <View style={[leadingStyle, styles.corner]}>
          <Text variant="label" color="muted" style={styles.leadingTitle}>
            {leadingTitle}
          </Text>
        </View>
        <ScrollView
          ref={headerScroll}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          {renderColumns(renderHeader)}
        </ScrollView>
        <View style={[trailingStyle, styles.corner]}>
          <Text variant="label" color="muted" align="center">
            {trailingTitle}
          </Text>
        </View>
        <View style={[styles.scrollPosition, { left: sizes.leadingWidth }]}>
          <ScrollPosition
            offset={scrollOffset}
            viewportWidth={viewportWidth}
            contentWidth={columns.length * columnWidth}
          />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.body}
      >
        <View style={leadingStyle}>{renderRows(renderLeading)}</View>
        <ScrollView
          ref={bodyScroll}
          horizontal
          bounces={false}
          snapToInterval={columnWidth}
          // A screen that is covered by another reports a width of 0.
          onLayout={({ nativeEvent }) =>
            setViewportWidth(nativeEvent.layout.width || viewportWidth)
          }
          contentContainerStyle={styles.fill}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            headerScroll.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
            scrollOffset.setValue(nativeEvent.contentOffset.x);
          }}
          onContentSizeChange={() => {
            if (initialScroll === 'end') {
              bodyScroll.current?.scrollToEnd({ animated: false });
            }
          }}
        >
          <View style={styles.fill}>
            {renderRows((row) => renderColumns((column) => renderCell(row, column)))}
          </View>
        </ScrollView>
        <View style={trailingStyle}>{renderRows(renderTrailing)}</View>
      </ScrollView>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { flexShrink: 1, padding: 0, gap: 0 },
  fill: { flexGrow: 1 },
  body: { flexDirection: 'row' },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  cell: { borderRightWidth: 1, borderColor: colors.border },
  leading: { borderRightWidth: 1, borderColor: colors.border },
  trailing: { borderLeftWidth: 1, borderColor: colors.border },
  scrollPosition: { position: 'absolute', bottom: 0 },
  leadingTitle: { paddingHorizontal: 12 },
  corner: { justifyContent: 'flex-end', paddingBottom: 8 },
}));
