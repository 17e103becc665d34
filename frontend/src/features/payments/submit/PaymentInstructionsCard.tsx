import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Landmark from 'lucide-react-native/icons/landmark';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, IconTile, Text, useToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';

export function PaymentInstructionsCard({ instructions }: { instructions: string }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyInstructions() {
    await setStringAsync(instructions);
    showToast(t('common.copied'));
  }

  return (
    <Card style={styles.card}>
      <IconTile icon={Landmark} />
      <Column fill>
        <Text variant="caption" color="textMuted">
          {t('payments.form.payTo')}
        </Text>
        <Text variant="bodyStrong" selectable>
          {instructions}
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
