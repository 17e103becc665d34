import { useMemo } from 'react';

import { getCommitteeKey, getData, useApi, useVisibleQuery } from '../../api';
import { useCommitteeQuery } from '../committees/queries';
import { buildLedgerView } from './ledgerView';

/** Loads the ledger and its committee in parallel, and joins them. */
export function useLedgerQuery(committeeId: string) {
  const api = useApi();
  const committeeQuery = useCommitteeQuery(committeeId);
  const ledgerQuery = useVisibleQuery({
    queryKey: getCommitteeKey(committeeId, 'ledger'),
    queryFn: () =>
      getData(api.GET('/committees/{id}/ledger', { params: { path: { id: committeeId } } })),
  });
  const { data: committee } = committeeQuery;
  const { data: ledger } = ledgerQuery;

  return {
    data: useMemo(
      () => committee && ledger && buildLedgerView(committee, ledger),
      [committee, ledger],
    ),
    error: committeeQuery.error ?? ledgerQuery.error,
    dataUpdatedAt: ledgerQuery.dataUpdatedAt,
    refetch: () => Promise.all([committeeQuery.refetch(), ledgerQuery.refetch()]),
  };
}
