import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services';

const PERMISSION_KEY = ['notificationPermission'];
const PROMPT_ANSWERED_KEY = 'baari.notificationPromptAnswered';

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

/** Whether the permission prompt was answered on this device. True until storage has been read. */
export function usePromptAnswer() {
  const queryClient = useQueryClient();
  const { data: isAnswered = true } = useQuery({
    queryKey: [PROMPT_ANSWERED_KEY],
    queryFn: async () => (await AsyncStorage.getItem(PROMPT_ANSWERED_KEY)) !== null,
    staleTime: Infinity,
  });

  function markAnswered() {
    queryClient.setQueryData([PROMPT_ANSWERED_KEY], true);
    void AsyncStorage.setItem(PROMPT_ANSWERED_KEY, 'true');
  }

  return { isAnswered, markAnswered };
}
