import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainerRefContext } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { use, useEffect, useState } from 'react';

import { Column, ConfirmSheet, IconTile, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession } from '../auth';
import { useNotificationPermissionQuery, useRequestPermissionMutation } from './permission';
import { useUpcomingRemindersQuery } from './queries';

const PROMPT_ANSWERED_KEY = 'baari.notificationPromptAnswered';

function useIsHomeFocused(): boolean {
  const navigation = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState(() => navigation?.getCurrentRoute()?.name);
  useEffect(
    () => navigation?.addListener('state', () => setRouteName(navigation.getCurrentRoute()?.name)),
    [navigation],
  );
  return routeName === 'Home';
}

function PermissionSheet() {
  const { t } = useTranslation();
  const requestPermission = useRequestPermissionMutation();
  const isHomeFocused = useIsHomeFocused();
  const [isAnswered, setIsAnswered] = useState(true);

  useEffect(() => {
    void AsyncStorage.getItem(PROMPT_ANSWERED_KEY).then((value) => setIsAnswered(value !== null));
  }, []);

  function closeSheet() {
    setIsAnswered(true);
    void AsyncStorage.setItem(PROMPT_ANSWERED_KEY, 'true');
  }

  return (
    <ConfirmSheet
      isVisible={isHomeFocused && !isAnswered}
      title={t('reminders.permission.title')}
      confirmLabel={t('reminders.permission.allow')}
      onClose={closeSheet}
      onConfirm={() => {
        closeSheet();
        requestPermission.mutate();
      }}
    >
      <Row gap="lg">
        <IconTile icon={BellRing} size={56} />
        <Column fill>
          <Text color="textMuted">{t('reminders.permission.message')}</Text>
        </Column>
      </Row>
    </ConfirmSheet>
  );
}

/** Asks once, when the user first has a reminder coming, and on Home so as to interrupt no task. */
export function PermissionPrompt() {
  const { user } = useSession();
  const { data: permission } = useNotificationPermissionQuery();
  const hasReminders = Boolean(useUpcomingRemindersQuery().data?.items.length);
  const isNeeded = user.notificationsEnabled && permission === 'undetermined' && hasReminders;
  return isNeeded ? <PermissionSheet /> : null;
}
