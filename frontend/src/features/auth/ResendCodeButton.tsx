import { Button, Column, ErrorNotice, Text, useToast } from '../../components';
import { useTranslation } from '../../i18n';
import { sizes } from '../../theme';
import { toAddressFields } from './address';
import { useRequestCodeMutation } from './queries';
import { useCountdown } from './useCountdown';

/** The server sends an address one code in this interval. */
const RESEND_INTERVAL_SECONDS = 30;

export function ResendCodeButton({ address, onSent }: { address: string; onSent: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS);

  function resendCode() {
    requestCode.mutate(toAddressFields(address), {
      onSuccess: () => {
        restartCountdown();
        showToast(t('auth.code.resent'));
        onSent();
      },
    });
  }

  return (
    <>
      <Column align="center" justify="center" style={{ minHeight: sizes.touchTarget }}>
        {remainingSeconds > 0 ? (
          <Text variant="caption" color="textMuted" align="center">
            {t('auth.code.resendIn', { count: remainingSeconds })}
          </Text>
        ) : (
          <Button
            label={t('auth.code.resend')}
            variant="secondary"
            size="small"
            isBusy={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </Column>
      <ErrorNotice error={requestCode.error} />
    </>
  );
}
