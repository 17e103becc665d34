import Handshake from 'lucide-react-native/icons/handshake';
import Scale from 'lucide-react-native/icons/scale';
import { SectionList } from 'react-native';

import {
  Avatar,
  EmptyState,
  ListGroupItem,
  ListRow,
  Notice,
  SectionLabel,
  Text,
  useScrollProps,
} from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useMemberLabel } from '../../members/useMemberLabel';
import type { RowView } from '../ledgerView';
import type { LedgerSectionProps } from '../types';
import { DebtList } from './DebtList';

/** Who owes what: unsettled covers and, after a cancellation, each member's final balance. */
export function BalanceList({ ledger, header, onRefresh }: LedgerSectionProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const { committee, debts } = ledger;
  const rows = committee.status === 'cancelled' ? ledger.rows : [];
  const sections = [
    { title: t('ledger.settlement.owed'), data: rows.filter(({ netMinor }) => netMinor > 0) },
    { title: t('ledger.settlement.owing'), data: rows.filter(({ netMinor }) => netMinor < 0) },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={({ membershipId }) => membershipId}
      renderSectionHeader={({ section }) => (
        <SectionLabel title={`${section.title} · ${section.data.length}`} isInList />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <BalanceRow row={item} currency={committee.currency} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <>
          {header}
          {sections.length > 0 && (
            <Notice icon={Scale} message={t('ledger.settlement.explanation')} />
          )}
          <DebtList committeeId={committee.id} debts={debts} />
        </>
      }
      ListEmptyComponent={
        debts.length > 0 ? null : (
          <EmptyState
            icon={Handshake}
            tone="success"
            title={t('ledger.debts.emptyTitle')}
            message={t('ledger.debts.emptyMessage')}
          />
        )
      }
    />
  );
}

function BalanceRow({ row, currency }: { row: RowView; currency: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { navigate } = useAppNavigation();
  const { membership, membershipId, netMinor } = row;
  const isOwed = netMinor > 0;

  return (
    <ListRow
      leading={<Avatar name={membership.displayName} />}
      title={useMemberLabel(membership)}
      subtitle={
        <Text variant="captionStrong" color={isOwed ? 'success' : 'danger'}>
          {t(isOwed ? 'ledger.settlement.getsBack' : 'ledger.settlement.paysBack', {
            amount: formatMoney(Math.abs(netMinor), currency),
          })}
        </Text>
      }
      onPress={() => navigate('Statement', { committeeId: membership.committeeId, membershipId })}
    />
  );
}
