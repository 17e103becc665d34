import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTranslation } from '../../i18n';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the screen is left while `isDirty`. Render `discardSheet`, and call `allowLeave`
 * before navigating away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeave = () => {
    isLeaveAllowed.current = true;
  };

  const discardSheet = blockedAction && (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('components.discard.title')}
      message={t('components.discard.message')}
      confirmLabel={t('components.discard.confirm')}
      cancelLabel={t('components.discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardSheet, allowLeave };
}
