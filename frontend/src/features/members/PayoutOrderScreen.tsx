import Lock from 'lucide-react-native/icons/lock';

import { EmptyState, QueryView, Screen, SkeletonList } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCommitteeQuery } from '../committees/queries';
import { OrderEditor } from './order/OrderEditor';

export function PayoutOrderScreen({ route }: ScreenProps<'PayoutOrder'>) {
  const { t } = useTranslation();
  const query = useCommitteeQuery(route.params.committeeId);
  if (query.data?.actions.includes('reorder')) return <OrderEditor committee={query.data} />;

  return (
    <Screen title={t('members.order.title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={5} />}>
        {() => (
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('members.order.lockedTitle')}
            message={t('members.order.lockedMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
