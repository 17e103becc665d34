import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

/**
 * A query that neither refetches nor renders while another screen or tab covers its own. If it
 * became stale meanwhile, it refetches when its screen is shown again.
 */
export function useVisibleQuery<Data>(options: UseQueryOptions<Data, Error, Data, string[]>) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
