import { useTranslation } from '../../i18n';
import { useSession } from '../auth';

/** Returns a function that names a round, and the slot unless it has the user's own name. */
export function useRoundLabel() {
  const { t } = useTranslation();
  const { user } = useSession();
  return ({ roundNumber, memberName }: { roundNumber: number; memberName: string }) =>
    memberName === user.displayName
      ? t('common.round', { number: roundNumber })
      : t('payments.roundForMember', { number: roundNumber, name: memberName });
}
