import LogOut from 'lucide-react-native/icons/log-out';

import { ConfirmSheet, IconTile, ListRow, Notice, useSheet } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession } from '../auth';
import { useQueuedProofs } from '../payments/queue';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const count = useQueuedProofs().length;
  const sheet = useSheet();

  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone="neutral" />}
        title={t('profile.signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        isDestructive={count > 0}
        onConfirm={signOut}
      >
        {count > 0 && (
          <Notice
            tone="warning"
            title={t('profile.unsentProofs', { count })}
            message={t('profile.signOut.unsentProofs')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
