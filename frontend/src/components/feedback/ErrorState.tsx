import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useErrorMessage, useIsOnline } from '../../api';
import { useTranslation } from '../../i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and is not cached. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const action = { label: t('common.retry'), icon: RotateCw, onPress: onRetry };
  return useIsOnline() ? (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('components.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t('components.offline.uncachedTitle')}
      message={t('components.offline.uncachedMessage')}
      action={action}
    />
  );
}
