import { useNavigation } from '@react-navigation/native';
import School from 'lucide-react-native/icons/school';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../ui/icon.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { defineStyles, RADIUS, TOUCH_TARGET } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { createNavigateAction } from './navigation.ts';
import { useProfile } from './profile-context.ts';
import { ProfileSwitcher } from './profile-switcher.tsx';
import { TAB_ICONS, useTabTexts } from './tabs.ts';
import { useTabScreens } from './use-tab-screens.ts';

export function Sidebar({ activeTabName }: { activeTabName: string | undefined }): ReactNode {
  const styles = useStyles();
  const t = useTabTexts();
  const navigation = useNavigation();
  const { school } = useProfile();
  const tabs = useTabScreens();
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('navigation')}
      edges={['top', 'bottom', 'left']}
      style={styles.sidebar}
    >
      <Row gap={12} style={styles.schoolName}>
        <Icon icon={School} size={24} />
        <Text variant="strong">{school.name}</Text>
      </Row>
      <ScrollView>
        <Stack role="tablist" gap={4}>
          {tabs.map(({ name, TabBadge }) => {
            const isSelected = name === activeTabName;
            const color = isSelected ? 'primary' : 'neutral';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.dispatch(createNavigateAction(name))}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon icon={TAB_ICONS[name]} color={color} />
                <Text variant={isSelected ? 'strong' : 'body'} color={color}>
                  {t(name)}
                </Text>
                <View style={styles.badge}>{TabBadge && <TabBadge />}</View>
              </Touchable>
            );
          })}
        </Stack>
      </ScrollView>
      <View style={styles.profile}>
        <ProfileSwitcher />
      </View>
    </SafeAreaView>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  sidebar: {
    width: 248,
    padding: 12,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  schoolName: { padding: 12, paddingBottom: 20 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  selectedTab: { backgroundColor: tones.primary.background },
  badge: { marginLeft: 'auto' },
  profile: { padding: 8 },
}));
