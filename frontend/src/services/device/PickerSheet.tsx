import type { PropsWithChildren } from 'react';

import { Button, Sheet } from '../../components';
import { useTranslation } from '../../i18n';

interface Props extends PropsWithChildren {
  title: string;
  onConfirm(): void;
  onCancel(): void;
}

export function PickerSheet({ title, onConfirm, onCancel, children }: Props) {
  const { t } = useTranslation();
  const footer = <Button label={t('common.done')} onPress={onConfirm} />;
  return (
    <Sheet isVisible title={title} onClose={onCancel} footer={footer} isScrollable={false}>
      {children}
    </Sheet>
  );
}
