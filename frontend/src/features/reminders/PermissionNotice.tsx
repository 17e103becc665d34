import BellOff from 'lucide-react-native/icons/bell-off';

import { Notice, useErrorToast } from '../../components';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services';
import { useSession, useUpdateProfileMutation } from '../auth';
import { useNotificationPermissionQuery, useRequestPermissionMutation } from './permission';

/** Explains why reminders would reach only the Inbox, with the action that changes it. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { systemSettings } = useServices();
  const { data: permission } = useNotificationPermissionQuery();
  const requestPermission = useRequestPermissionMutation();
  const updateProfile = useUpdateProfileMutation();
  const showError = useErrorToast();

  const status = user.notificationsEnabled ? permission : 'disabled';
  if (!status || status === 'granted') return null;

  const actions = {
    undetermined: {
      label: t('reminders.permission.allowShort'),
      onPress: () => requestPermission.mutate(),
    },
    denied: {
      label: t('reminders.permission.openSettings'),
      onPress: () => void systemSettings.openSettings(),
    },
    disabled: {
      label: t('reminders.permission.enable'),
      onPress: () => updateProfile.mutate({ notificationsEnabled: true }, { onError: showError }),
    },
  };

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t(`reminders.permission.${status}`)}
      action={actions[status]}
    />
  );
}
