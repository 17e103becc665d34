import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { isApiError, type AuthChannel } from '../../api';
import {
  Button,
  Column,
  ErrorNotice,
  PhoneField,
  SegmentedControl,
  TextField,
} from '../../components';
import { useTranslation } from '../../i18n';
import { parseAddress, toAddressFields } from './address';
import { useAuthChannelsQuery, useRequestCodeMutation } from './queries';

export function SignInForm({ onCodeSent }: { onCodeSent: (address: string) => void }) {
  const { t } = useTranslation();
  const requestCode = useRequestCodeMutation();
  const [selectedChannel, setSelectedChannel] = useState<AuthChannel>('sms');
  const [texts, setTexts] = useState({ sms: '', email: '' });
  const [isInvalid, setIsInvalid] = useState(false);
  const [requestedAddress, setRequestedAddress] = useState<string>();

  // The form does not wait for this query: the server also refuses an unavailable channel.
  const hasSms = useAuthChannelsQuery().data?.channels.includes('sms') ?? true;
  const channel = hasSms ? selectedChannel : 'email';

  function clearErrors() {
    setIsInvalid(false);
    if (requestCode.isError) requestCode.reset();
  }

  function sendCode() {
    const address = parseAddress(channel, texts[channel]);
    setIsInvalid(!address);
    if (!address || requestCode.isPending) return;
    requestCode.mutate(toAddressFields(address), {
      onSettled: (_data, error) => {
        const hasNoResponse = isApiError(error) && error.status === undefined;
        if (!error || hasNoResponse) setRequestedAddress(address);
        // After Back from the code screen or a lost response, the earlier code is still valid.
        const hasEarlierCode = address === requestedAddress && isApiError(error, 'rate_limited');
        if (error && !hasEarlierCode) return;
        requestCode.reset();
        onCodeSent(address);
      },
    });
  }

  const fieldProps = {
    label: t(`auth.signIn.${channel}.label`),
    isLabelHidden: true,
    error: isInvalid ? t(`auth.signIn.${channel}.invalid`) : undefined,
    value: texts[channel],
    onChange: (text: string) => {
      setTexts({ ...texts, [channel]: text });
      clearErrors();
    },
    onSubmitEditing: sendCode,
  };

  return (
    <Column gap="md">
      {hasSms && (
        <SegmentedControl
          label={t('auth.signIn.channel')}
          isLabelHidden
          options={[
            { value: 'sms', label: t('auth.signIn.sms.name'), icon: Smartphone },
            { value: 'email', label: t('auth.signIn.email.name'), icon: Mail },
          ]}
          value={channel}
          onChange={(nextChannel) => {
            setSelectedChannel(nextChannel);
            clearErrors();
          }}
        />
      )}
      {channel === 'sms' ? (
        <PhoneField {...fieldProps} />
      ) : (
        <TextField
          {...fieldProps}
          isLeftToRight
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      )}
      <ErrorNotice error={requestCode.error} />
      <Button label={t('auth.signIn.sendCode')} isBusy={requestCode.isPending} onPress={sendCode} />
    </Column>
  );
}
