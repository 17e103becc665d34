import type { Membership } from '../../api';
import { useTranslation } from '../../i18n';
import { useSession } from '../auth';

/** Returns the member's name, followed by "(you)" for the signed-in user. */
export function useMemberLabel({ displayName, userId }: Membership): string {
  const { t } = useTranslation();
  const { user } = useSession();
  return userId === user.id ? t('common.nameWithYou', { name: displayName }) : displayName;
}
