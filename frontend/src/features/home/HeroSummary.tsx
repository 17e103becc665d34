import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wallet from 'lucide-react-native/icons/wallet';

import type { CommitteeSummary, ContributionSummary } from '../../api';
import { Column, Skeleton, Text, useIsCompact } from '../../components';
import { getToday, useFormatters, useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../auth';
import { HeroLink } from './HeroLink';
import { findNextPayout } from './homeSummary';
import { NextPayment } from './NextPayment';

interface HeroSummaryProps {
  committees: CommitteeSummary[];
  /** Earliest first. Undefined when they could not be loaded. */
  unpaidContributions?: ContributionSummary[];
  queuedCount: number;
  onRecordCash: (contribution: ContributionSummary) => void;
  onRetry: () => void;
}

export function HeroSummary({
  committees,
  unpaidContributions,
  queuedCount,
  onRecordCash,
  onRetry,
}: HeroSummaryProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { user } = useSession();
  const navigation = useAppNavigation();
  const dateStyle = useIsCompact() ? 'short' : 'long';
  const [nextContribution, ...laterContributions] = unpaidContributions ?? [];
  const nextPayout = findNextPayout(committees);
  const isPaidUp =
    unpaidContributions?.length === 0 && committees.some(({ status }) => status === 'active');

  return (
    <>
      {nextContribution ? (
        <NextPayment contribution={nextContribution} onRecordCash={onRecordCash} />
      ) : (
        <Column gap="xs">
          <Text variant="headline">
            {t('home.greeting', { name: user.displayName.split(' ')[0] })}
          </Text>
          {isPaidUp && (
            <Text variant="caption" color="textMuted">
              {queuedCount > 0
                ? t('home.proofsQueued', { count: queuedCount })
                : t('home.nothingToPay')}
            </Text>
          )}
        </Column>
      )}
      {!unpaidContributions && committees.length > 0 && (
        <HeroLink icon={RotateCw} onPress={onRetry}>
          {t('home.paymentsFailed')}
        </HeroLink>
      )}
      {laterContributions.length > 0 && (
        <HeroLink icon={Wallet} onPress={() => navigation.navigate('Tabs', { screen: 'Payments' })}>
          {t('home.morePayments', { count: laterContributions.length })}
        </HeroLink>
      )}
      {nextPayout && (
        <HeroLink
          icon={Sparkles}
          iconColor="gold"
          onPress={() => navigation.navigate('Committee', { committeeId: nextPayout.committee.id })}
        >
          {t('home.nextPayout.label')}
          <Text weight="bold">
            {formatMoney(nextPayout.committee.potMinor, nextPayout.committee.currency)}
          </Text>
          {nextPayout.date < getToday()
            ? t('home.nextPayout.delayed')
            : t('home.nextPayout.date', { date: formatDate(nextPayout.date, dateStyle) })}
        </HeroLink>
      )}
    </>
  );
}

export function HeroSummarySkeleton() {
  return (
    <Column gap="sm">
      <Skeleton width={140} height={12} />
      <Skeleton width={180} height={40} />
      <Skeleton width={210} />
    </Column>
  );
}
