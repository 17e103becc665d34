import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import type { ContributionSummary } from '../../api';
import { ListGroupItem, SectionLabel, useScrollProps } from '../../components';
import { useTranslation } from '../../i18n';
import { NoSearchResults } from '../members/list/NoSearchResults';
import { searchMembers } from '../members/list/searchMembers';
import { isCollectable } from '../payments/balance';
import { useShareReminder } from '../payments/sharing/useShareReminder';
import { ContributionRow } from './ContributionRow';
import type { RoundWithCommittee } from './queries';
import {
  getContributionSections,
  toContributionSummary,
  type ContributionSection,
} from './selectors';

interface ContributionListProps extends RoundWithCommittee {
  header: ReactElement | null;
  searchText: string;
  onRecordCash: (contribution: ContributionSummary) => void;
  onRefresh: () => unknown;
}

export function ContributionList({
  header,
  searchText,
  onRecordCash,
  onRefresh,
  ...data
}: ContributionListProps) {
  const scrollProps = useScrollProps(onRefresh);
  const matchingIds = searchMembers(data.committee.memberships, searchText).map(({ id }) => id);
  const contributions = data.round.contributions.filter(
    ({ membershipId }) => !searchText || matchingIds.includes(membershipId),
  );

  return (
    <SectionList
      {...scrollProps}
      sections={getContributionSections(contributions)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={NoSearchResults}
      renderSectionHeader={({ section }) => <SectionHeader {...data} section={section} />}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <ContributionRow {...toContributionSummary(item, data)} onRecordCash={onRecordCash} />
        </ListGroupItem>
      )}
    />
  );
}

const REMINDER_LABELS: Partial<Record<number, 'single' | 'pair'>> = { 1: 'single', 2: 'pair' };

function SectionHeader({
  section,
  ...data
}: RoundWithCommittee & { section: ContributionSection }) {
  const { t } = useTranslation();
  const shareReminder = useShareReminder();
  const isReviewable = section.data.some(({ actions }) => actions.includes('review'));
  const collectable = section.data
    .filter(isCollectable)
    .map((item) => toContributionSummary(item, data));
  // "Remind both" and "Remind all" must match the rows below, which may include the caller's.
  const labelKey =
    collectable.length < section.data.length
      ? 'single'
      : (REMINDER_LABELS[collectable.length] ?? 'all');
  const reminderAction = {
    label: t(`rounds.remind.${labelKey}`),
    onPress: () => shareReminder(collectable),
  };

  return (
    <SectionLabel
      isInList
      title={t(`rounds.section.${isReviewable ? 'reviewable' : section.key}`, {
        rowCount: section.data.length,
      })}
      action={collectable.length > 0 ? reminderAction : undefined}
    />
  );
}
