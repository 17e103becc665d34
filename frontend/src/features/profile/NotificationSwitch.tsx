import Bell from 'lucide-react-native/icons/bell';

import { useErrorMessage } from '../../api';
import { IconTile, SwitchRow, useToast } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession, useUpdateProfileMutation } from '../auth';

export function NotificationSwitch() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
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
        updateProfile.mutate(
          { notificationsEnabled },
          { onError: (error) => showToast(getErrorMessage(error), 'danger') },
        )
      }
    />
  );
}
