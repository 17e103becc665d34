import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  IconButton,
  IconTile,
  Text,
  useIsCompact,
  useToast,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { isolateAccountNumbers } from '../isolateAccountNumbers';

/** Longer instructions, such as an IBAN, need the width that the icon takes. */
const MAX_LENGTH_WITH_ICON = 23;

export function PaymentInstructionsCard({ instructions }: { instructions: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const hasIcon = !isCompact && instructions.length <= MAX_LENGTH_WITH_ICON;

  async function copyInstructions() {
    await setStringAsync(instructions);
    showToast(t('common.copied'));
  }

  return (
    <Card style={styles.card}>
      {hasIcon && <IconTile icon={Landmark} />}
      <Column fill>
        <Text variant="caption" color="textMuted">
          {t('payments.form.payTo')}
        </Text>
        <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} selectable>
          {isolateAccountNumbers(instructions)}
        </Text>
      </Column>
      <IconButton
        icon={Copy}
        color="brand"
        label={t('payments.form.copyInstructions')}
        onPress={() => void copyInstructions()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  button: { marginHorizontal: -spacing.sm },
});
