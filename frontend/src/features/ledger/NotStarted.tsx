import Table2 from 'lucide-react-native/icons/table-2';

import { EmptyState } from '../../components';
import { useTranslation } from '../../i18n';

export function NotStarted() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Table2} title={t('ledger.emptyTitle')} message={t('ledger.emptyMessage')} />
  );
}
