import { useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../sync/offline-banner.tsx';
import { useRefetchTopics } from '../sync/use-query.ts';
import { Button } from '../ui/button.tsx';
import { defineStyles, useIsWideLayout } from '../ui/theme.ts';
import { FeatureSlot } from './feature-slot.tsx';
import { FooterLockContext } from './footer-lock.ts';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header.tsx';
import { isTabName } from './tabs.ts';

const MAX_CONTENT_WIDTHS = { narrow: 760, wide: 1400 };

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The main actions, in a row that stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** `wide` is for grids, tables and a list beside its detail. */
  width?: keyof typeof MAX_CONTENT_WIDTHS;
  /** Set to false when the content scrolls by itself, as a FlashList does. */
  isScrollable?: boolean;
}

/** Returns the props of a `RefreshControl` or a list that refetch every open read. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const refetchTopics = useRefetchTopics();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refetchTopics().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** The frame of every signed-in screen: header, safe areas, keyboard avoidance and pull to refresh. */
export function Screen({
  children,
  footer,
  width = 'narrow',
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const pullToRefresh = usePullToRefresh();
  const [[footerLockLabel], updateFooterLockLabels] = useState<string[]>([]);
  const content = <FooterLockContext value={updateFooterLockLabels}>{children}</FooterLockContext>;
  const isTab = isTabName(useRoute().name);
  const hasTabBar = isTab && !isWideLayout;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const column = [
    styles.column,
    isWideLayout && styles.columnBesideSidebar,
    { maxWidth: MAX_CONTENT_WIDTHS[width] },
  ];

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingLeft: isWideLayout ? 0 : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[column, styles.header, isTab && isWideLayout && styles.wideTabHeader]}>
        <ScreenHeader {...headerProps} />
        <OfflineBanner />
        <FeatureSlot name="ScreenBanner" />
        {isTab && <FeatureSlot name="TabBanner" />}
      </View>
      {isScrollable ? (
        <ScrollView
          // A keyboard must be able to scroll content that holds no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...pullToRefresh} />}
          contentContainerStyle={[column, { paddingBottom: contentInset + 24 }]}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixedContent, { paddingBottom: contentInset }]}>
          {content}
        </View>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[column, styles.footerRow]}>
            {footerLockLabel ? (
              <Button disabled flex={1} label={footerLockLabel} onPress={() => {}} />
            ) : (
              footer
            )}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center', gap: 12, paddingHorizontal: 12 },
  // Narrow and wide screens start at the same left edge.
  columnBesideSidebar: { alignSelf: 'flex-start', paddingHorizontal: 28 },
  header: { paddingTop: 16, paddingBottom: 12, gap: 8 },
  // The header's actions stay in one position when the tab changes.
  wideTabHeader: { maxWidth: MAX_CONTENT_WIDTHS.wide },
  fixedContent: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerRow: { flexDirection: 'row', paddingVertical: 12, gap: 8 },
}));
