import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import type { ContributionSummary } from '../../api';
import { ListGroupItem, SectionLabel, useScrollProps } from '../../components';
import { useTranslation } from '../../i18n';
import { useShareReminder } from '../payments/sharing/useShareReminder';
import { ContributionRow } from './ContributionRow';
import type { RoundWithCommittee } from './queries';
import {
  getCollectableContributions,
  getContributionSections,
  toContributionSummary,
  type ContributionSection,
} from './selectors';

interface ContributionListProps extends RoundWithCommittee {
  header: ReactElement;
  onRecordCash: (contribution: ContributionSummary) => void;
  onRefresh: () => unknown;
}

export function ContributionList({
  header,
  onRecordCash,
  onRefresh,
  ...data
}: ContributionListProps) {
  const scrollProps = useScrollProps(onRefresh);

  return (
    <SectionList
      {...scrollProps}
      sections={getContributionSections(data.round)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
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
  const collectable = section.key === 'unpaid' ? getCollectableContributions(data) : [];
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
