import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  getSummaryKey,
  invalidateSummaries,
  useApi,
  useVisibleQuery,
  type ApiClient,
  type CommitteeDetail,
  type CreateCommitteeRequest,
  type ImportCommitteeRequest,
  type UpdateCommitteeRequest,
} from '../../api';
import { usePageCleanup } from '../../api/pagination';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';

export function useCommitteesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: getSummaryKey('committees'),
    queryFn: () => getData(api.GET('/committees')),
  });
}

export function getCommitteeQueryOptions(api: ApiClient, committeeId: string) {
  return queryOptions({
    queryKey: getCommitteeKey(committeeId, 'detail'),
    queryFn: () => getData(api.GET('/committees/{id}', { params: { path: { id: committeeId } } })),
  });
}

export function useCommitteeQuery(committeeId: string) {
  return useVisibleQuery(getCommitteeQueryOptions(useApi(), committeeId));
}

/** Stores a mutation's response, so that screens show it before the refetch completes. */
export function cacheCommittee(queryClient: QueryClient, committee: CommitteeDetail): void {
  queryClient.setQueryData(getCommitteeKey(committee.id, 'detail'), committee);
}

export function useActivityQuery(committeeId: string) {
  const api = useApi();
  const queryKey = getCommitteeKey(committeeId, 'activity');
  usePageCleanup(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      getData(
        api.GET('/activity', {
          params: { query: { committeeId, cursor: pageParam || undefined } },
        }),
      ),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
}

function useNewCommitteeMutation<Body>(mutationFn: (body: Body) => Promise<CommitteeDetail>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (committee) => cacheCommittee(queryClient, committee),
    onSettled: () => void invalidateSummaries(queryClient),
  });
}

export function useCreateCommitteeMutation() {
  const api = useApi();
  return useNewCommitteeMutation((body: CreateCommitteeRequest) =>
    getData(api.POST('/committees', { body })),
  );
}

export function useImportCommitteeMutation() {
  const api = useApi();
  return useNewCommitteeMutation((body: ImportCommitteeRequest) =>
    getData(api.POST('/committees/import', { body })),
  );
}

/** A mutation whose response replaces the cached committee. The caller shows its error. */
export function useCommitteeDetailMutation<Variables = void>(
  committeeId: string,
  mutationFn: (variables: Variables) => Promise<CommitteeDetail>,
) {
  const queryClient = useQueryClient();
  return useCommitteeMutation({
    committeeId,
    mutationFn,
    hasInlineError: true,
    onSuccess: (committee) => cacheCommittee(queryClient, committee),
  });
}

export function useUpdateCommitteeMutation(id: string) {
  const api = useApi();
  return useCommitteeDetailMutation(id, (body: UpdateCommitteeRequest) =>
    getData(api.PATCH('/committees/{id}', { params: { path: { id } }, body })),
  );
}

export function useStartCommitteeMutation(id: string) {
  const api = useApi();
  return useCommitteeDetailMutation(id, () =>
    getData(api.POST('/committees/{id}/start', { params: { path: { id } } })),
  );
}

export function useCancelCommitteeMutation(id: string) {
  const api = useApi();
  return useCommitteeDetailMutation(id, () =>
    getData(api.POST('/committees/{id}/cancel', { params: { path: { id } } })),
  );
}
