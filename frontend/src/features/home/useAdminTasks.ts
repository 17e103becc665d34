import type { CommitteeSummary } from '../../api';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';

/** Returns a link for each thing in `committee` that waits for the user as its admin. */
export function useAdminTasks(committee: CommitteeSummary) {
  const { id: committeeId, pendingRequestCount, pendingReviewCount, readyRoundId } = committee;
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const tasks: { label: string; onPress: () => void }[] = [];

  if (pendingRequestCount > 0) {
    tasks.push({
      label: t('home.card.requests', { count: pendingRequestCount }),
      onPress: () => navigate('Committee', { committeeId, screen: 'Members' }),
    });
  }
  if (pendingReviewCount > 0) {
    tasks.push({
      label: t('home.card.toReview', { count: pendingReviewCount }),
      onPress: () => navigate('ReviewProof', { committeeId }),
    });
  }
  if (readyRoundId) {
    tasks.push({
      label: t('committees.rounds.payOut'),
      onPress: () => navigate('PayoutConfirm', { committeeId, roundId: readyRoundId }),
    });
  }
  return tasks;
}
