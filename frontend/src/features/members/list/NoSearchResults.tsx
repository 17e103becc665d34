import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '../../../components';
import { useTranslation } from '../../../i18n';

export function NoSearchResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('members.list.noMatchTitle')}
      message={t('members.list.noMatchMessage')}
    />
  );
}
