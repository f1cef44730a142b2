import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  getNotificationSummary,
  listNotifications,
  type NotificationItem,
  readNotifications,
} from '@sis/contract/notifications';
import { use, useEffect, useEffectEvent } from 'react';
import { createNavigateAction } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { getTarget, isTargetOpen, type Target } from './target.ts';

/** Returns a function that marks notifications as read. Without a connection they stay unread. */
function useMarkRead(): (notifications: NotificationItem[]) => void {
  const { mutate } = useMutation(readNotifications);
  return (notifications) => {
    const notificationIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
    if (notificationIds.length > 0) {
      mutate({ notificationIds }).catch(() => {});
    }
  };
}

export function useOpenNotification(): (notification: NotificationItem) => void {
  const container = use(NavigationContainerRefContext);
  const { user, students, selectStudent } = useProfile();
  const markRead = useMarkRead();

  return (notification) => {
    const child = students.find(({ id }) => id === notification.student?.id);
    if (child) {
      selectStudent(child.id);
    }
    const { name, params } = getTarget(notification, user.role);
    container?.dispatch(createNavigateAction(name, params));
    markRead([notification]);
  };
}

/** Marks a recent notification as read when the user reaches its subject in any other way. */
export function useReadOnVisit(): void {
  const container = use(NavigationContainerRefContext);
  const { user, selectedStudent } = useProfile();
  const markRead = useMarkRead();
  const unreadCount = useQuery(getNotificationSummary, {}).data?.unreadCount;
  const notifications =
    useQuery(listNotifications, unreadCount ? {} : null).data?.notifications ?? [];

  const markVisitedRead = useEffectEvent(() => {
    const route = container?.getCurrentRoute() as Target | undefined;
    markRead(
      notifications
        .filter(({ student }) => !student || !selectedStudent || student.id === selectedStudent.id)
        .filter((notification) => route && isTargetOpen(getTarget(notification, user.role), route)),
    );
  });
  useEffect(() => container?.addListener('state', () => markVisitedRead()), [container]);
}
