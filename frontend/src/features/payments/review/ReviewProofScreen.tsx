import CheckCheck from 'lucide-react-native/icons/check-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../../../api';
import { EmptyState, ErrorState, Screen, SkeletonList } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { ProofReview } from './ProofReview';
import { useReviewQueue } from './useReviewQueue';

export function ReviewProofScreen({ route, navigation }: ScreenProps<'ReviewProof'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queue = useReviewQueue(route.params);
  const { currentItem, query } = queue;

  if (currentItem) {
    return (
      <ProofReview
        key={currentItem.payment.id}
        item={currentItem}
        queue={queue}
        onComplete={queue.hasNextItem ? queue.advanceQueue : navigation.goBack}
      />
    );
  }

  function renderPlaceholder() {
    if (!isOnline) {
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('reviews.offline.title')}
          message={t('reviews.offline.message')}
        />
      );
    }
    if (query.isFetching) return <SkeletonList hasHero rowCount={2} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title={t('reviews.empty.title')}
        message={t('reviews.empty.message')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen title={t('reviews.title')} leading="close" onRefresh={query.refetch}>
      {renderPlaceholder()}
    </Screen>
  );
}
