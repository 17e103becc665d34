import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type NetworkMode,
} from '@tanstack/react-query';

import { getData, getSummaryKey, useApi, type NotificationList } from '../../api';
import { hasKnownKind } from './notificationText';

type NotificationPages = InfiniteData<NotificationList>;

export const NOTIFICATIONS_KEY = getSummaryKey('notifications');

export function useNotificationsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: async ({ pageParam }) => {
      const page = await getData(
        api.GET('/notifications', { params: { query: { cursor: pageParam || undefined } } }),
      );
      return { ...page, items: page.items.filter(hasKnownKind) };
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useUnreadCount(): number {
  return useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
}

function markPageRead(page: NotificationList, unreadCount: number, ids?: string[]) {
  const readAt = new Date().toISOString();
  const items = page.items.map((item) =>
    !ids || ids.includes(item.id) ? { ...item, readAt: item.readAt ?? readAt } : item,
  );
  return { ...page, items, unreadCount };
}

/** Marks the notifications with the given `ids` as read, or all of them without `ids`. */
export function useMarkReadMutation(options?: { networkMode: NetworkMode }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (body: { ids?: string[] }) => getData(api.POST('/notifications/read', { body })),
    onSuccess: ({ unreadCount }, { ids }) => {
      queryClient.setQueryData<NotificationPages>(
        NOTIFICATIONS_KEY,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => markPageRead(page, unreadCount, ids)),
          },
      );
      // A fetch in flight may have been answered before the change.
      void queryClient.refetchQueries({ queryKey: NOTIFICATIONS_KEY, fetchStatus: 'fetching' });
    },
  });
}
