import Banknote from 'lucide-react-native/icons/banknote';

import { Button, FontScaleProvider, useIsCompact } from '../../../components';
import { useTranslation } from '../../../i18n';

/** The Got cash action at the end of a member's row. Large text leaves room for the name. */
export function CashButton({ memberName, onPress }: { memberName: string; onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <FontScaleProvider area="header">
      <Button
        label={t('reviews.cash.action')}
        accessibilityLabel={t('reviews.cash.actionFor', { name: memberName })}
        icon={isCompact ? undefined : Banknote}
        variant="secondary"
        size="small"
        onPress={onPress}
      />
    </FontScaleProvider>
  );
}
