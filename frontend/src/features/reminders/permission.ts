import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services';

const PERMISSION_KEY = ['notificationPermission'];

/** Read again on each return to the foreground, because the user can change it in Settings. */
export function useNotificationPermissionQuery() {
  const { localNotifications } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => localNotifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
}

export function useRequestPermissionMutation() {
  const { localNotifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => localNotifications.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(PERMISSION_KEY, status),
  });
}
