import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../shell/navigation.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PermissionBanner } from './permission-banner.tsx';
import { usePermission } from './permission.ts';
import { useSettingsTexts } from './settings-texts.ts';
import { useNotificationTexts } from './texts.ts';

export function NotificationSettingsRow(): ReactNode {
  const t = useSettingsTexts();
  const notificationTexts = useNotificationTexts();
  const { navigate } = useNavigator();
  const permission = usePermission();
  return (
    <>
      <ListRow
        title={notificationTexts('notifications')}
        subtitle={t('rowSubtitle')}
        leading={<IconTile icon={Bell} />}
        onPress={() => navigate('NotificationSettings')}
      />
      {permission === 'denied' && (
        <View style={styles.rowBanner}>
          <PermissionBanner />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowBanner: { paddingHorizontal: 12, paddingBottom: 12 },
});
