import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@app/services/Notifications';
import { useServices } from '@app/services/useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
  /** Reads the permission again: the user can change it in the system's settings. */
  refreshPermission(): void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(
      QUERY_KEY,
      await notifications.requestPermission(),
    );
  }

  return { permission, requestPermission, refreshPermission: () => refetch() };
}
