import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { FlatList } from 'react-native';

import type { CommitteeDetail, Membership } from '../../../api';
import {
  Avatar,
  Badge,
  Column,
  EmptyState,
  ListGroupItem,
  ListRow,
  Notice,
  SectionLabel,
  useScrollProps,
} from '../../../components';
import { toCalendarDate, useFormatters, useTranslation } from '../../../i18n';
import { getActiveMemberships } from '../../committees/selectors';
import { formatInviteCode } from '../inviteCode';
import { ClaimCodeSheet } from './ClaimCodeSheet';
import { ShareAllCodesButton } from './ShareAllCodesButton';
import { SlotSummary } from './SlotSummary';

interface ClaimListProps {
  committee: CommitteeDetail;
  onRefresh: () => unknown;
}

/** Invitations after Start, when people can only claim a name-only slot. */
export function ClaimList({ committee, onRefresh }: ClaimListProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const [selectedId, setSelectedId] = useState<string>();
  const linkedMembers = getActiveMemberships(committee).filter(({ userId }) => userId);
  const slots = committee.memberships.filter(({ actions }) => actions.includes('issue_claim_code'));
  const slotsWithoutPayer = slots.filter(({ payerMembershipId }) => !payerMembershipId);
  const selectedSlot = slots.find(({ id }) => id === selectedId);

  return (
    <>
      <FlatList
        {...scrollProps}
        data={slots}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={slots.length}>
            <ClaimRow slot={item} onPress={() => setSelectedId(item.id)} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <>
            <Column gap="md">
              <SlotSummary
                committee={committee}
                title={t('members.claim.linkedCount', {
                  linkedCount: linkedMembers.length,
                  slotCount: committee.slotCount,
                })}
                members={linkedMembers}
              />
              {slots.length > 0 && (
                <Notice icon={KeyRound} message={t('members.claim.explanation')} />
              )}
              {slotsWithoutPayer.length > 1 && (
                <ShareAllCodesButton committee={committee} slots={slotsWithoutPayer} />
              )}
            </Column>
            {slots.length > 0 && (
              <SectionLabel
                title={t('members.claim.listTitle', { count: slots.length })}
                isInList
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('members.claim.emptyTitle')}
            message={t('members.claim.emptyMessage')}
          />
        }
      />
      {selectedSlot && (
        <ClaimCodeSheet
          committee={committee}
          membership={selectedSlot}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

function ClaimRow({ slot, onPress }: { slot: Membership; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { claimCode, displayName, slotNumber } = slot;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      titleAccessory={claimCode && <Badge label={formatInviteCode(claimCode.code)} tone="brand" />}
      subtitle={
        claimCode
          ? t('members.claim.validUntil', {
              slotNumber,
              date: formatDate(toCalendarDate(claimCode.expiresAt)),
            })
          : t('members.claim.noCode', { slotNumber })
      }
      onPress={onPress}
    />
  );
}
