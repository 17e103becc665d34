import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  getCommitteeKey,
  isApiError,
  type CommitteeDetail,
  type ContributionFilter,
  type ContributionList,
  type ContributionSummary,
  type RoundDetail,
} from '../../../api';
import type { RootStackParamList } from '../../../navigation';
import { getRoundKey } from '../../rounds/queries';
import { toContributionSummary } from '../../rounds/selectors';
import { getContributionsKey, useContributionQuery } from '../queries';

type Params = RootStackParamList['SubmitProof'];
type Candidate = { data?: ContributionSummary; dataUpdatedAt?: number };

function findInList(client: QueryClient, filter: ContributionFilter, id: string): Candidate {
  const state = client.getQueryState<ContributionList>(getContributionsKey(filter));
  return { ...state, data: state?.data?.items.find((item) => item.id === id) };
}

function findInRound(client: QueryClient, params: Params): Candidate {
  const { committeeId, roundId, contributionId } = params;
  const committee = client.getQueryData<CommitteeDetail>(getCommitteeKey(committeeId, 'detail'));
  const state = client.getQueryState<RoundDetail>(getRoundKey(committeeId, roundId));
  const round = state?.data;
  const contribution = round?.contributions.find(({ id }) => id === contributionId);
  if (!committee || !round || !contribution) return {};
  return { ...state, data: toContributionSummary(contribution, { round, committee }) };
}

/** Loads the contribution. Meanwhile, and offline, it is the newest copy in any cached query. */
export function useSubmitTarget(params: Params) {
  const queryClient = useQueryClient();
  const { committeeId, contributionId } = params;
  const { data, dataUpdatedAt, error, refetch } = useContributionQuery(committeeId, contributionId);

  const [newest] = [
    { data, dataUpdatedAt },
    findInList(queryClient, 'payable', contributionId),
    findInList(queryClient, 'collectable', contributionId),
    findInRound(queryClient, params),
  ]
    .filter((candidate) => candidate.data)
    .sort((first, second) => (second.dataUpdatedAt ?? 0) - (first.dataUpdatedAt ?? 0));

  return { data: isApiError(error, 'not_found') ? undefined : newest?.data, error, refetch };
}
