import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { CommitteeDetail } from '../../../api';
import { playHaptic } from '../../../components';
import { useFieldSchemas, useTranslation } from '../../../i18n';
import { parseRoster } from '../../committees/import/parseRoster';
import { countOpenSlots } from '../../committees/selectors';
import { useAddMemberMutation } from '../queries';
import { findMembership } from '../selectors';
import { useSuccessFeedback } from '../useSuccessFeedback';

/** Adds a typed or pasted list of names in order. After a failure `text` holds those still to add. */
export function useAddMembersForm(committee: CommitteeDetail, onDone: () => void) {
  const { t } = useTranslation();
  const nameSchema = useFieldSchemas().displayName();
  const mutation = useAddMemberMutation(committee.id);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'editing' | 'invalid' | 'saving'>('editing');
  // The server may have stored a request whose response was lost, so its retry reuses the id.
  const [failedRequest, setFailedRequest] = useState<{ id: string; displayName: string }>();
  const [savingIndex, setSavingIndex] = useState(0);
  const names = parseRoster(text);
  const retriedId = failedRequest?.displayName === names[0] ? failedRequest?.id : undefined;
  const showSuccess = useSuccessFeedback(t('members.add.done', { count: names.length }), onDone);

  function getValidationError() {
    const openSlotCount =
      countOpenSlots(committee) + (findMembership(committee, retriedId) ? 1 : 0);
    if (names.length === 0) return t('members.add.empty');
    if (names.length > openSlotCount)
      return t('members.add.tooMany', { count: openSlotCount, nameCount: names.length });
    for (const [index, name] of names.entries()) {
      const message = nameSchema.safeParse(name).error?.issues[0]?.message;
      if (message) return t('members.add.invalidName', { number: index + 1, message });
    }
    return undefined;
  }

  async function submitNames() {
    if (getValidationError()) return setStatus('invalid');
    setStatus('saving');
    const requests = names.map((displayName, index) => ({
      id: (index === 0 && retriedId) || createUuid(),
      displayName,
    }));
    let addedCount = 0;
    try {
      for (const request of requests) {
        setSavingIndex(addedCount);
        await mutation.mutateAsync(request);
        addedCount += 1;
      }
      showSuccess();
    } catch {
      playHaptic('error');
    }
    setFailedRequest(requests[addedCount]);
    setText(names.slice(addedCount).join('\n'));
    setStatus('editing');
  }

  return {
    text,
    setText,
    names,
    submitNames,
    isSaving: status === 'saving',
    savingIndex,
    validationError: status === 'invalid' ? getValidationError() : undefined,
    requestError: mutation.error,
  };
}
