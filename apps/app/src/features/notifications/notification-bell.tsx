import { getNotificationSummary } from '@sis/contract/notifications';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../shell/navigation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { CountBadge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/button.tsx';
import { useNotificationTexts } from './texts.ts';

export function NotificationBell(): ReactNode {
  const t = useNotificationTexts();
  const { navigate } = useNavigator();
  const unreadCount = useQuery(getNotificationSummary, {}).data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t('bellWithUnread', { count: unreadCount }) : t('notifications')}
        onPress={() => navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
