import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { ConfirmSheet, IconTile, ListRow, Notice, Text, useSheet } from '../../components';
import { useTranslation } from '../../i18n';
import { useDeleteAccountMutation } from '../auth';
import { useQueuedProofs } from '../payments/queue';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccountMutation();
  const count = useQueuedProofs().length;
  const sheet = useSheet();

  return (
    <>
      <ListRow
        leading={<IconTile icon={UserRoundX} tone="danger" />}
        title={t('profile.deleteAccount.action')}
        titleColor="danger"
        onPress={() => {
          deleteAccount.reset();
          sheet.open();
        }}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('profile.deleteAccount.title')}
        message={t('profile.deleteAccount.erased')}
        confirmLabel={t('profile.deleteAccount.confirm')}
        isDestructive
        isBusy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
      >
        <Text color="textMuted">{t('profile.deleteAccount.kept')}</Text>
        {count > 0 && <Notice tone="warning" message={t('profile.unsentProofs', { count })} />}
      </ConfirmSheet>
    </>
  );
}
