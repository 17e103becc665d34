import type { ContributionSummary } from '../../../api';
import { Avatar, ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';

/** Identifies a contribution by its member, committee and round. */
export function ContributorRow({ contribution }: { contribution: ContributionSummary }) {
  const { t } = useTranslation();
  const { memberName, committeeName, roundNumber } = contribution;
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={t('reviews.committeeRound', { committeeName, number: roundNumber })}
    />
  );
}
