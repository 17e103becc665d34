import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { usePageCleanup } from './pagination';
import { createQueryClient } from './queryClient';

const QUERY_KEY = ['activity'];

function renderPagedQuery() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, { pages: ['first', 'second'], pageParams: ['', 'cursor'] });
  const { unmount } = renderHook(() => usePageCleanup(QUERY_KEY), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  return { queryClient, unmount };
}

test('unmounting drops the later pages', () => {
  const { queryClient, unmount } = renderPagedQuery();

  unmount();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: ['first'], pageParams: [''] });
});

test('an invalidated query stays invalidated after unmounting', async () => {
  const { queryClient, unmount } = renderPagedQuery();
  await queryClient.invalidateQueries();

  unmount();

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});
