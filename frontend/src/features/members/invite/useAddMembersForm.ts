import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { CommitteeDetail } from '../../../api';
import { useFieldSchemas, useTranslation } from '../../../i18n';
import { parseRoster } from '../../committees/import/parseRoster';
import { useAddMemberMutation } from '../queries';
import { countOpenSlots } from '../selectors';
import { useSuccessFeedback } from '../useSuccessFeedback';

/** Adds a typed or pasted list of names in order. After a failure `text` holds those still to add. */
export function useAddMembersForm(committee: CommitteeDetail, onDone: () => void) {
  const { t } = useTranslation();
  const nameSchema = useFieldSchemas().displayName();
  const mutation = useAddMemberMutation(committee.id);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'editing' | 'invalid' | 'saving'>('editing');
  // A retry reuses the id of the request without a response, so that the name is added only once.
  const unansweredRequest = useRef<{ id: string; displayName: string }>(undefined);
  const names = parseRoster(text);
  const showSuccess = useSuccessFeedback(t('members.add.done', { count: names.length }), onDone);

  function getValidationError() {
    const openSlotCount = countOpenSlots(committee);
    if (names.length === 0) return t('members.add.empty');
    if (names.length > openSlotCount) return t('members.add.tooMany', { count: openSlotCount, nameCount: names.length });
    for (const [index, name] of names.entries()) {
      const message = nameSchema.safeParse(name).error?.issues[0]?.message;
      if (message) return t('members.add.invalidName', { number: index + 1, message });
    }
    return undefined;
  }

  async function submitNames() {
    if (getValidationError()) return setStatus('invalid');
    setStatus('saving');
    const remainingNames = [...names];
    try {
      for (const displayName of names) {
        if (unansweredRequest.current?.displayName !== displayName) {
          unansweredRequest.current = { id: createUuid(), displayName };
        }
        await mutation.mutateAsync(unansweredRequest.current);
        unansweredRequest.current = undefined;
        remainingNames.shift();
      }
      setText('');
      showSuccess();
    } catch {
      setText(remainingNames.join('\n'));
    }
    setStatus('editing');
  }

  return {
    text,
    setText,
    names,
    submitNames,
    isSaving: status === 'saving',
    validationError: status === 'invalid' ? getValidationError() : undefined,
    requestError: mutation.error,
  };
}
