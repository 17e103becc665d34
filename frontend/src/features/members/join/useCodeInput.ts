import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useTranslation } from '../../../i18n';
import { CODE_LENGTH, findInviteCodes, formatInviteCode } from '../inviteCode';

/** Reduces a link or a message with exactly one code to that code. */
function extractCode(text: string): string | undefined {
  const codes = findInviteCodes(text);
  return codes.length === 1 ? codes[0] : undefined;
}

export function useCodeInput(initialText: string) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(initialText !== '');
  const code = extractCode(text);

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
    if (extractCode(nextText)) Keyboard.dismiss();
  }

  function getError() {
    if (code) return undefined;
    if (findInviteCodes(text).length > 1) return t('members.join.severalCodes');
    const isOverlong = text.trim().length > CODE_LENGTH + 1;
    return isSubmitted || isOverlong ? t('members.join.incompleteCode') : undefined;
  }

  return {
    code,
    text: code ? formatInviteCode(code) : text,
    error: getError(),
    changeText,
    markSubmitted: () => setIsSubmitted(true),
  };
}
