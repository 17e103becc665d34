import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useApiUrl } from '../../../api';
import {
  Column,
  Icon,
  playHaptic,
  Row,
  Text,
  Touchable,
  useAnnouncement,
  useIsCompact,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStyles, fixedColors, radius, spacing } from '../../../theme';
import { formatInviteCode, getInviteLink } from '../inviteCode';

/** The QR code of an invite link, above the code as a button that copies it. */
export function InviteCodePanel({ code }: { code: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const link = getInviteLink(useApiUrl(), code);
  const isCompact = useIsCompact();
  const [copiedCode, setCopiedCode] = useState<string>();
  const isCopied = copiedCode === code;
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  async function copyCode() {
    await setStringAsync(code);
    playHaptic('selection');
    setCopiedCode(code);
  }

  return (
    <Column gap="sm">
      <View accessible role="img" aria-label={t('members.invite.qrCode')} style={styles.qrCode}>
        <QRCode
          value={link}
          size={isCompact ? 148 : 188}
          color={fixedColors.qrForeground}
          backgroundColor={fixedColors.qrBackground}
        />
      </View>
      <Touchable
        aria-label={t('members.invite.copyCode', { code: [...code].join(' ') })}
        onPress={copyCode}
        style={styles.button}
      >
        <Text
          variant="display"
          color="brand"
          maxFontSizeMultiplier={1}
          style={styles.code}
          testID="invite-code"
        >
          {formatInviteCode(code)}
        </Text>
        <Row gap="xs">
          {isCopied && <Icon icon={Check} size={16} color="success" />}
          <Text
            variant={isCopied ? 'captionStrong' : 'caption'}
            color={isCopied ? 'success' : 'textMuted'}
          >
            {t(isCopied ? 'common.copied' : 'members.invite.tapToCopy')}
          </Text>
        </Row>
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.qrBackground,
  },
  button: {
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  code: { letterSpacing: 3 },
}));
