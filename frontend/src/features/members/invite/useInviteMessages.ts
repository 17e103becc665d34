import { useApiUrl, type CommitteeDetail } from '../../../api';
import { useTranslation } from '../../../i18n';
import { createInviteMessages } from './inviteMessages';

export function useInviteMessages(committee: CommitteeDetail) {
  return createInviteMessages(committee, useApiUrl(), useTranslation().locale);
}
