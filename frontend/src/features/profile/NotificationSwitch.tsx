import Bell from 'lucide-react-native/icons/bell';

import { IconTile, SwitchRow, useErrorToast } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession, useUpdateProfileMutation } from '../auth';

export function NotificationSwitch() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { user } = useSession();
  const updateProfile = useUpdateProfileMutation();
  const pendingValue = updateProfile.isPending
    ? updateProfile.variables.notificationsEnabled
    : undefined;

  return (
    <SwitchRow
      leading={<IconTile icon={Bell} />}
      label={t('profile.notifications')}
      description={t('profile.notificationsHint')}
      value={pendingValue ?? user.notificationsEnabled}
      onChange={(notificationsEnabled) =>
        updateProfile.mutate({ notificationsEnabled }, { onError: showError })
      }
    />
  );
}
