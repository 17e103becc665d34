import { useImperativeHandle } from 'react';

import { useTranslation } from '../../i18n';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetRef } from './useSheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'isScrollable'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failed mutation's error, shown above the buttons. */
  error?: unknown;
}

/** Asks before an action that cannot be undone. `message` names the consequence. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  error,
  ref,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { sheetRef, dismissSheet } = useSheetRef();
  useImperativeHandle(ref, () => ({ dismiss: dismissSheet }));
  return (
    <Sheet
      {...sheetProps}
      ref={sheetRef}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('components.notNow')}
            variant="ghost"
            size="medium"
            onPress={dismissSheet}
          />
        </>
      }
    />
  );
}
