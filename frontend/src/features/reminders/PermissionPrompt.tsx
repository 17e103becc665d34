import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconTile, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession } from '../auth';
import {
  useNotificationPermissionQuery,
  usePromptAnswer,
  useRequestPermissionMutation,
} from './permission';
import { useUpcomingRemindersQuery } from './queries';

/**
 * Asks once, when the user first has a reminder coming. It is no sheet because it appears when a
 * response arrives, and iOS cannot present a second modal while another one is open.
 */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: permission } = useNotificationPermissionQuery();
  const requestPermission = useRequestPermissionMutation();
  const hasReminders = Boolean(useUpcomingRemindersQuery().data?.items.length);
  const { isAnswered, markAnswered } = usePromptAnswer();

  const isNeeded = user.notificationsEnabled && permission === 'undetermined' && hasReminders;
  if (!isNeeded || isAnswered) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={BellRing} />
        <Column fill gap="xxs">
          <Text variant="subheading">{t('reminders.permission.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t('reminders.permission.message')}
          </Text>
        </Column>
      </Row>
      <Row wrap style={styles.actions}>
        <Button
          label={t('reminders.permission.allow')}
          size="small"
          style={styles.action}
          onPress={() => {
            markAnswered();
            requestPermission.mutate();
          }}
        />
        <Button
          label={t('components.notNow')}
          variant="outline"
          size="small"
          style={styles.action}
          onPress={markAnswered}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0 },
  action: { flexGrow: 1 },
});
