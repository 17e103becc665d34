import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import type { CommitteeDetail } from '../../../api';
import { ListGroupItem, SectionLabel, useScrollProps } from '../../../components';
import { useTranslation } from '../../../i18n';
import { getCurrentRound, getOwnPayoutRounds } from '../selectors';
import { RoundRow } from './RoundRow';

type Props = { committee: CommitteeDetail; header: ReactElement; onRefresh: () => unknown };

function groupRounds(committee: CommitteeDetail) {
  const currentRound = getCurrentRound(committee);
  const rounds = committee.rounds.filter((round) => round !== currentRound);
  const sections = [
    {
      key: committee.status === 'cancelled' ? 'unpaid' : 'upcoming',
      data: rounds.filter(({ payoutStatus }) => payoutStatus !== 'paid'),
    },
    { key: 'paid', data: rounds.filter(({ payoutStatus }) => payoutStatus === 'paid') },
  ] as const;
  return sections.filter(({ data }) => data.length > 0);
}

/** The rounds to come, then those paid. The current round belongs in `header`. */
export function RoundList({ committee, header, onRefresh }: Props) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const ownRounds = committee.status === 'active' ? getOwnPayoutRounds(committee) : [];

  return (
    <SectionList
      {...scrollProps}
      sections={groupRounds(committee)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <SectionLabel isInList title={t(`committees.rounds.sections.${section.key}`)} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <RoundRow round={item} isOwnTurn={ownRounds.includes(item.number)} />
        </ListGroupItem>
      )}
    />
  );
}
