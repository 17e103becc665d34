import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';

import { isApiError, useErrorMessage } from '../../api';
import { Button, EmptyState, playHaptic, Screen } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { sizes } from '../../theme';
import { toAddressFields } from './address';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useVerifyCodeMutation } from './queries';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { address } = route.params;
  const addressFields = toAddressFields(address);
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const requestError = verifyCode.isError ? getErrorMessage(verifyCode.error) : undefined;

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setIsIncomplete(true);
      return;
    }
    verifyCode.mutate(
      { ...addressFields, code: submittedCode },
      {
        onError: (error) => {
          playHaptic('error');
          if (isApiError(error, 'invalid_code')) setCode('');
        },
      },
    );
  }

  function updateCode(nextCode: string) {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    setIsIncomplete(false);
    if (verifyCode.isError) verifyCode.reset();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <Screen
      title={t('auth.code.title')}
      keyboardClearance={sizes.touchTarget}
      footer={
        <Button
          label={t('common.continue')}
          isBusy={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <EmptyState
        icon={addressFields.email ? MailOpen : MessageSquareText}
        title={t(addressFields.email ? 'auth.code.checkEmail' : 'auth.code.checkMessages')}
        message={t('auth.code.sentTo', { address: addressFields.email ?? formatPhone(address) })}
      />
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        error={isIncomplete ? t('auth.code.incomplete') : requestError}
        onChange={updateCode}
      />
      <ResendCodeButton address={address} onSent={() => updateCode('')} />
    </Screen>
  );
}
