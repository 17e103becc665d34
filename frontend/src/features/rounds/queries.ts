import { useQuery } from '@tanstack/react-query';

import { getCommitteeKey, getData, useApi } from '../../api';

export function useRoundQuery(committeeId: string, roundId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getCommitteeKey(committeeId, 'round', roundId),
    queryFn: () => getData(api.GET('/rounds/{id}', { params: { path: { id: roundId } } })),
  });
}
