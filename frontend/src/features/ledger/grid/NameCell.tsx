import { memo } from 'react';
import { View } from 'react-native';

import type { Membership } from '../../../api';
import { Avatar, hasArabicScript, Text, Touchable, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { createStyles, spacing } from '../../../theme';
import { MAX_FONT_SCALE, ROW_HEIGHT } from './layout';

const MAX_LARGE_NAME_LENGTH = 7;

interface NameCellProps {
  membership: Membership;
  shortName?: string;
  /** Shows the payout round in place of the avatar. */
  isNumbered: boolean;
}

export const NameCell = memo(function NameCell({
  membership,
  shortName = membership.displayName,
  isNumbered,
}: NameCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isCompact = useIsCompact();
  const { committeeId, displayName: name } = membership;

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t('ledger.statement.titleOf', { name })}
        onPress={() => navigate('Statement', { committeeId, membershipId: membership.id })}
        style={styles.button}
      >
        {isNumbered && (
          <Text
            variant="smallStrong"
            color="textMuted"
            maxFontSizeMultiplier={1}
            style={styles.number}
          >
            {membership.payoutRound}
          </Text>
        )}
        {!isNumbered && !isCompact && <Avatar name={name} size={28} />}
        <Text
          variant={shortName.length > MAX_LARGE_NAME_LENGTH ? 'smallStrong' : 'captionStrong'}
          color={membership.isOwn ? 'brand' : 'text'}
          numberOfLines={hasArabicScript(shortName) ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {shortName}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: {
    height: ROW_HEIGHT,
    marginStart: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  number: { minWidth: 16, flexShrink: 0 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingEnd: spacing.xxs },
}));
