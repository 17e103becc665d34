import Banknote from 'lucide-react-native/icons/banknote';
import { StyleSheet } from 'react-native';

import { Button, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';

/** The Got cash action at the end of a member's row. */
export function CashButton({ memberName, onPress }: { memberName: string; onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Button
      label={t('reviews.cash.action')}
      accessibilityLabel={t('reviews.cash.actionFor', { name: memberName })}
      icon={isCompact ? undefined : Banknote}
      variant="secondary"
      size="small"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '40%' },
});
