import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, Icon, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { TurnNumber } from '../TurnNumber';

type Props = { name: string; payoutRound: number; ownRounds: number[]; onPress: () => void };

export function RosterRow({ name, payoutRound, ownRounds, onPress }: Props) {
  const { t } = useTranslation();
  const isOwn = ownRounds.includes(payoutRound);
  const isSelf = ownRounds[0] === payoutRound;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOwn}
      aria-label={t('committees.import.slot', { number: payoutRound, name })}
      onPress={onPress}
      style={styles.row}
    >
      <TurnNumber number={payoutRound} />
      <Avatar name={name} size={34} />
      <Column fill>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      {isOwn ? (
        <Badge
          tone="brand"
          icon={Check}
          label={t(isSelf ? 'committees.import.you' : 'committees.import.youPay')}
        />
      ) : (
        <Icon icon={Circle} color="borderStrong" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
