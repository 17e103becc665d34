import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../api';
import { getToday, toCalendarDate, useFormatters, useTranslation } from '../../i18n';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`. */
  updatedAt?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ updatedAt, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  if (useIsOnline()) return null;

  function getMessage() {
    if (!updatedAt) return t('components.offline.banner');
    const date = toCalendarDate(updatedAt);
    return t('components.offline.bannerWithTime', {
      time: date === getToday() ? formatTime(updatedAt) : formatDate(date),
    });
  }

  return (
    <View style={style}>
      <Notice tone="neutral" icon={WifiOff} message={getMessage()} />
    </View>
  );
}
