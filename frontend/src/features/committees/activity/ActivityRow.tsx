import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ActivityEntry } from '../../../api';
import { Chevron, Column, IconTile, Row, Text, Touchable } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { getActivityIcon } from './activityIcons';
import { describeActivity } from './describeActivity';

export const ActivityRow = memo(function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { navigate } = useAppNavigation();
  const { sentence, details } = describeActivity(entry, t, formatters);
  const { committeeId } = entry;
  const { roundId, contributionId, membershipId } = entry.payload;

  const content = (
    <Row gap="md" style={styles.row}>
      <Row fill gap="md" align="flex-start">
        <IconTile {...getActivityIcon(entry)} size={36} isRound />
        <Column fill gap="xxs">
          <Text variant="captionStrong">{sentence}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted">
              {detail}
            </Text>
          ))}
          <Text variant="small" color="textMuted">
            {formatters.formatTime(entry.at)}
          </Text>
        </Column>
      </Row>
      {roundId && <Chevron />}
    </Row>
  );

  if (!roundId) return content;

  const openSubject = () =>
    contributionId && membershipId
      ? navigate('Contribution', { committeeId, roundId, membershipId })
      : navigate('Round', { committeeId, roundId });

  return <Touchable onPress={openSubject}>{content}</Touchable>;
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
