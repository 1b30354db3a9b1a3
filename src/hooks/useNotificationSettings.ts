import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type NotificationSettingsChanges, updateNotificationSettings } from '../api';
import {
  getNotificationSettingsOptions,
  getNotificationSettingsQueryKey,
} from '../api/@tanstack/react-query.gen';

export function useNotificationSettings() {
  return useQuery(getNotificationSettingsOptions());
}

export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();

  return useMutation({
    // Each response holds every setting, so the requests must finish in order.
    scope: { id: 'notificationSettings' },
    mutationFn: (body: NotificationSettingsChanges) =>
      updateNotificationSettings({ body, throwOnError: true }),
    onSuccess: ({ data }) => queryClient.setQueryData(getNotificationSettingsQueryKey(), data),
  });
}
