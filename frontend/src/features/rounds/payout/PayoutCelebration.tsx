import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  Amount,
  Column,
  IconTile,
  RoundRing,
  Text,
  useAnimatedNumber,
  useAnnouncement,
  useIsCompact,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import type { RoundWithCommittee } from '../queries';
import { getAcknowledger, getNextRound, getOwnShareMinor, isOwnPayout } from '../selectors';
import { Confetti } from './Confetti';

const MAX_HEADLINE_LENGTH = 40;

export function PayoutCelebration(data: RoundWithCommittee) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { round, committee } = data;
  const isCompact = useIsCompact();
  const ringSize = isCompact ? 128 : 184;
  const messageVariant = isCompact ? 'caption' : 'body';
  const checkScale = useAnimatedNumber(1, 0.4);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: checkScale.get() }] }));
  const acknowledger = getAcknowledger(data);
  const person = isOwnPayout(data) ? 'own' : 'other';
  const title = t(`rounds.success.${person}Title`, { name: round.recipientName });
  useAnnouncement(title);

  return (
    <Column gap="xl" align="center">
      <View>
        <Confetti />
        <RoundRing
          size={ringSize}
          roundCount={committee.slotCount}
          paidCount={round.number}
          currentRound={getNextRound(data)?.number}
        >
          <Animated.View style={checkStyle}>
            <IconTile icon={Check} tone="success" size={ringSize * 0.68} isRound />
          </Animated.View>
        </RoundRing>
      </View>
      <Column gap="sm" align="center" style={styles.text}>
        <Text
          variant={isCompact || title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          align="center"
          role="heading"
        >
          {title}
        </Text>
        <Amount
          align="center"
          amountMinor={committee.potMinor}
          currency={committee.currency}
          size="huge"
          color="success"
        />
        <Column style={styles.text}>
          <Text variant={messageVariant} color="textMuted" align="center">
            {getOwnShareMinor(data) > 0
              ? t(`rounds.success.${person}Handover`, {
                  amount: formatMoney(round.handoverMinor, committee.currency),
                })
              : t('rounds.success.fullHandover')}
          </Text>
          {acknowledger && !acknowledger.isOwn && (
            <Text variant={messageVariant} color="textMuted" align="center">
              {t('rounds.success.asked', { name: acknowledger.displayName })}
            </Text>
          )}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
