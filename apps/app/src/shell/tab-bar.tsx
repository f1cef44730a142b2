import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCard } from '../ui/card.tsx';
import { Icon, type IconComponent, IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { Text } from '../ui/text.tsx';
import { defineStyles, TOUCH_TARGET, useIsWideLayout } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { createNavigateAction } from './navigation.ts';
import { TAB_ICONS, type TabName, useTabTexts } from './tabs.ts';
import { type TabScreen, useTabScreens } from './use-tab-screens.ts';

/** Six labels fit a 360 px phone. A role with more tabs gets four of them and "More". */
const MAX_TAB_COUNT = 6;
const TAB_COUNT_BESIDE_MORE = 4;

interface TabButtonProps {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
  /** The tabs that the button leads to, whose badges it shows. */
  tabs: TabScreen[];
  hasEqualWidth: boolean;
}

function TabButton({
  label,
  icon,
  isSelected,
  onPress,
  tabs,
  hasEqualWidth,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, hasEqualWidth && styles.equalTab]}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant="tiny"
        color={color}
        maxFontSizeMultiplier={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        {tabs.map(({ name, TabBadge }) => TabBadge && <TabBadge key={name} />)}
      </View>
    </Touchable>
  );
}

export const TabBar = memo(function TabBar({
  activeTabName,
}: {
  activeTabName: string | undefined;
}): ReactNode {
  const styles = useStyles();
  const t = useTabTexts();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabs = useTabScreens();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  if (useIsWideLayout()) {
    return null;
  }

  const visibleCount = tabs.length > MAX_TAB_COUNT ? TAB_COUNT_BESIDE_MORE : tabs.length;
  const overflowTabs = tabs.slice(visibleCount);

  function openTab(name: TabName): void {
    setIsMoreOpen(false);
    navigation.dispatch(createNavigateAction(name));
  }

  return (
    <View
      role="navigation"
      aria-label={t('navigation')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabList}>
        {tabs.slice(0, visibleCount).map((tab) => (
          <TabButton
            key={tab.name}
            label={t(tab.name)}
            icon={TAB_ICONS[tab.name]}
            tabs={[tab]}
            hasEqualWidth={overflowTabs.length > 0}
            isSelected={tab.name === activeTabName}
            onPress={() => openTab(tab.name)}
          />
        ))}
        {overflowTabs.length > 0 && (
          <TabButton
            label={t('more')}
            icon={Menu}
            tabs={overflowTabs}
            hasEqualWidth
            isSelected={overflowTabs.some(({ name }) => name === activeTabName)}
            onPress={() => setIsMoreOpen(true)}
          />
        )}
      </View>
      {isMoreOpen && (
        <Sheet title={t('more')} onClose={() => setIsMoreOpen(false)}>
          <ListCard>
            {overflowTabs.map(({ name, TabBadge }) => (
              <ListRow
                key={name}
                title={t(name)}
                leading={<IconTile icon={TAB_ICONS[name]} />}
                trailing={TabBadge && <TabBadge />}
                onPress={() => openTab(name)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </View>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabList: { flexDirection: 'row', paddingHorizontal: 2 },
  // Tabs share the spare width rather than the whole width, so a long label is never cut short.
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  equalTab: { minWidth: '19%' },
  label: { fontSize: 10.5 },
  selectedLabel: { fontWeight: '600' },
  badge: { position: 'absolute', top: 4, left: '54%', flexDirection: 'row', gap: 2 },
}));
