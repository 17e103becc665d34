import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  getSummaryKey,
  useApi,
  type CreateReminderRuleRequest,
  type ReminderRule,
  type UpdateReminderRuleRequest,
} from '../../api';

const UPCOMING_REMINDERS_KEY = getSummaryKey('reminders');

const getRulesKey = (committeeId: string) => getCommitteeKey(committeeId, 'reminderRules');

export function useUpcomingRemindersQuery() {
  const api = useApi();
  return useQuery({
    queryKey: UPCOMING_REMINDERS_KEY,
    queryFn: () => getData(api.GET('/reminders')),
  });
}

export function useReminderRulesQuery(committeeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRulesKey(committeeId),
    queryFn: () => getData(api.GET('/reminder-rules', { params: { query: { committeeId } } })),
  });
}

function useRuleMutation<Variables>(mutationFn: (variables: Variables) => Promise<ReminderRule>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: ({ committeeId }) => {
      void queryClient.invalidateQueries({ queryKey: UPCOMING_REMINDERS_KEY });
      return queryClient.invalidateQueries({ queryKey: getRulesKey(committeeId) });
    },
  });
}

export function useCreateRuleMutation() {
  const api = useApi();
  return useRuleMutation((body: CreateReminderRuleRequest) =>
    getData(api.POST('/reminder-rules', { body })),
  );
}

export function useUpdateRuleMutation(id: string) {
  const api = useApi();
  return useRuleMutation((body: UpdateReminderRuleRequest) =>
    getData(api.PATCH('/reminder-rules/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeleteRuleMutation() {
  const api = useApi();
  return useRuleMutation((id: string) =>
    getData(api.DELETE('/reminder-rules/{id}', { params: { path: { id } } })),
  );
}
