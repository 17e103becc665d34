import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getCommitteeKey,
  getData,
  getSummaryKey,
  useApi,
  useVisibleQuery,
  type CreateReminderRuleRequest,
  type ReminderRule,
  type ReminderRuleList,
  type UpdateReminderRuleRequest,
} from '../../api';
import { useCommitteeMutation } from '../../api/useCommitteeMutation';
import { useSession } from '../auth';

const getRulesKey = (committeeId: string) => getCommitteeKey(committeeId, 'reminderRules');

export function useUpcomingRemindersQuery() {
  // The server computes the times in the profile's time zone.
  const { timeZone } = useSession().user;
  const api = useApi();
  return useQuery({
    queryKey: getSummaryKey('reminders', timeZone),
    queryFn: () => getData(api.GET('/reminders')),
  });
}

export function useReminderRulesQuery(committeeId: string) {
  const api = useApi();
  return useVisibleQuery({
    queryKey: getRulesKey(committeeId),
    queryFn: () => getData(api.GET('/reminder-rules', { params: { query: { committeeId } } })),
  });
}

/** Returns a function that replaces the cached rule `id` with `rule`, or removes it without one. */
function useSetCachedRule(committeeId: string) {
  const queryClient = useQueryClient();
  return (id: string, rule?: ReminderRule) =>
    queryClient.setQueryData<ReminderRuleList>(
      getRulesKey(committeeId),
      (list) => list && { items: list.items.filter((item) => item.id !== id).concat(rule ?? []) },
    );
}

export function useCreateRuleMutation(committeeId: string) {
  const api = useApi();
  const setCachedRule = useSetCachedRule(committeeId);
  return useCommitteeMutation({
    committeeId,
    hasInlineError: true,
    mutationFn: (body: CreateReminderRuleRequest) => getData(api.POST('/reminder-rules', { body })),
    onSuccess: (rule) => setCachedRule(rule.id, rule),
  });
}

export function useUpdateRuleMutation(
  { id, committeeId }: ReminderRule,
  options?: { hasInlineError: boolean },
) {
  const api = useApi();
  const setCachedRule = useSetCachedRule(committeeId);
  return useCommitteeMutation({
    ...options,
    committeeId,
    mutationFn: (body: UpdateReminderRuleRequest) =>
      getData(api.PATCH('/reminder-rules/{id}', { params: { path: { id } }, body })),
    onSuccess: (rule) => setCachedRule(id, rule),
  });
}

export function useDeleteRuleMutation({ id, committeeId }: ReminderRule) {
  const api = useApi();
  const setCachedRule = useSetCachedRule(committeeId);
  return useCommitteeMutation({
    committeeId,
    hasInlineError: true,
    mutationFn: () => getData(api.DELETE('/reminder-rules/{id}', { params: { path: { id } } })),
    onSuccess: () => setCachedRule(id),
  });
}
