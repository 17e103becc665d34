import { useQuery } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  getSummaryKey,
  useApi,
  useVisibleQuery,
  type ContributionFilter,
} from '../../api';

export function getContributionsKey(filter: ContributionFilter) {
  return getSummaryKey('contributions', filter);
}

export function getContributionKey(committeeId: string, id: string) {
  return getCommitteeKey(committeeId, 'contribution', id);
}

export function getRoundContributionKey(
  committeeId: string,
  roundId: string,
  membershipId: string,
) {
  return getCommitteeKey(committeeId, 'contribution', roundId, membershipId);
}

export function useContributionsQuery(filter: ContributionFilter) {
  const api = useApi();
  return useQuery({
    queryKey: getContributionsKey(filter),
    queryFn: () => getData(api.GET('/contributions', { params: { query: { filter } } })),
  });
}

export function useContributionQuery(committeeId: string, id: string) {
  const api = useApi();
  return useVisibleQuery({
    queryKey: getContributionKey(committeeId, id),
    queryFn: () => getData(api.GET('/contributions/{id}', { params: { path: { id } } })),
  });
}

export function useRoundContributionQuery(
  committeeId: string,
  roundId: string,
  membershipId: string,
) {
  const api = useApi();
  const params = { path: { id: roundId, membershipId } };
  return useVisibleQuery({
    queryKey: getRoundContributionKey(committeeId, roundId, membershipId),
    queryFn: () => getData(api.GET('/rounds/{id}/contributions/{membershipId}', { params })),
  });
}
