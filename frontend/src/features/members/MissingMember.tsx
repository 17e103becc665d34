import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { EmptyState } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';

export function MissingMember() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <EmptyState
      icon={UserRoundX}
      tone="neutral"
      title={t('members.detail.missingTitle')}
      message={t('members.detail.missingMessage')}
      action={{ label: t('members.detail.missingAction'), onPress: goBack }}
    />
  );
}
