import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';

import { useIsOnline } from '../../../api';
import { Notice } from '../../../components';
import { useTranslation } from '../../../i18n';

/** Replaces controls whose requests cannot be queued with a notice while the device is offline. */
export function ConnectionGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  if (useIsOnline()) return children;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('reviews.offline.title')}
      message={t('reviews.offline.message')}
    />
  );
}
