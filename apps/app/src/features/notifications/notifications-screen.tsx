import {
  getNotificationSummary,
  listNotifications,
  readNotifications,
} from '@sis/contract/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment, type ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { IconButton } from '../../ui/button.tsx';
import { Divider, ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NextPage } from '../../ui/next-page.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { NotificationRow } from './notification-row.tsx';
import { PermissionBanner } from './permission-banner.tsx';
import { usePermission } from './permission.ts';
import { useNotificationTexts } from './texts.ts';
import { useOpenNotification } from './use-open-notification.ts';

function NotificationPage({ cursor }: { cursor?: number }): ReactNode {
  const t = useNotificationTexts();
  const query = useQuery(listNotifications, { cursor });
  const openNotification = useOpenNotification();

  return (
    <QueryView query={query}>
      {({ notifications, nextCursor }) => (
        <>
          {notifications.length === 0 && (
            <EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />
          )}
          {notifications.map((notification, index) => (
            <Fragment key={notification.id}>
              {index > 0 && <Divider />}
              <NotificationRow
                notification={notification}
                onPress={() => openNotification(notification)}
              />
            </Fragment>
          ))}
          {nextCursor !== null && (
            <>
              <Divider />
              <NextPage>
                <NotificationPage cursor={nextCursor} />
              </NextPage>
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

export function NotificationsScreen(): ReactNode {
  const t = useNotificationTexts();
  const { navigate } = useNavigator();
  const permission = usePermission();
  const readMutation = useMutation(readNotifications);
  const unreadCount = useQuery(getNotificationSummary, {}).data?.unreadCount ?? 0;

  return (
    <Screen
      title={t('notifications')}
      subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
      headerRight={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              variant="soft"
              tone="primary"
              label={t('markAllRead')}
              onPress={() => readMutation.mutate({}).catch(showErrorToast)}
            />
          )}
          <IconButton
            icon={SlidersHorizontal}
            label={t('settings')}
            onPress={() => navigate('NotificationSettings')}
          />
        </>
      }
    >
      {permission === 'undetermined' && <PermissionBanner />}
      <ListCard>
        <NotificationPage />
      </ListCard>
    </Screen>
  );
}
