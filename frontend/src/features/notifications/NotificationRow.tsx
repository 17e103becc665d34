import { memo } from 'react';
import { View } from 'react-native';

import type { Notification } from '../../api';
import { Column, IconTile, Row, Text, Touchable } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { notificationAppearance } from './notificationAppearance';
import { getNotificationText, getNotificationVariant } from './notificationText';

interface Props {
  notification: Notification;
  isAboutUser: boolean;
  onOpen: (notification: Notification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isAboutUser,
  onOpen,
}: Props) {
  const styles = useStyles();
  const { t, locale } = useTranslation();
  const { formatList, formatTime } = useFormatters();
  const source = { ...notification, isAboutUser };
  const { title, detail } = getNotificationText(source, locale);
  const { committeeName } = notification.payload;
  const time = formatTime(notification.createdAt);
  const isUnread = !notification.readAt;
  const statusLabels = isUnread ? [t('notifications.unread')] : [];

  return (
    <Touchable
      aria-label={formatList([...statusLabels, title, committeeName, time, detail])}
      onPress={() => onOpen(notification)}
      style={styles.row}
    >
      <IconTile {...notificationAppearance[getNotificationVariant(source)]} size={40} isRound />
      <Column fill gap="xxs">
        <Row wrap justify="space-between" style={styles.overline}>
          <Text variant="smallStrong" color={isUnread ? 'brand' : 'textMuted'}>
            {committeeName}
          </Text>
          <Row>
            <Text variant="small" color="textMuted">
              {time}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <Text variant={isUnread ? 'subheading' : 'body'} fontSize={15}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  overline: { rowGap: 0 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.brand },
}));
