import { DetailRow, ListGroup } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { isolateAccountNumbers } from '../payments/isolateAccountNumbers';
import type { Terms } from './form/termsForm';
import { getDueDate } from './schedule';

export function TermsSummary({ terms }: { terms: Terms }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();

  return (
    <ListGroup>
      <DetailRow
        label={t('committees.fields.contributionMinor')}
        value={formatMoney(terms.contributionMinor, terms.currency)}
      />
      <DetailRow
        label={t('committees.fields.frequency')}
        value={t(`common.frequency.${terms.frequency}`)}
      />
      <DetailRow label={t('committees.fields.slotCount')} value={String(terms.slotCount)} />
      <DetailRow
        label={t('committees.summary.firstRound')}
        value={formatDate(terms.startDate, 'full')}
      />
      <DetailRow
        label={t('committees.summary.lastRound')}
        value={formatDate(getDueDate(terms, terms.slotCount), 'full')}
      />
      <DetailRow label={t('committees.fields.graceDays')} value={String(terms.graceDays)} />
      <DetailRow
        label={t('committees.summary.ownShare')}
        value={t(
          terms.autoConfirmRecipient
            ? 'committees.summary.ownShareDeducted'
            : 'committees.summary.ownSharePaid',
        )}
      />
      {terms.paymentInstructions ? (
        <DetailRow
          label={t('committees.summary.paymentInstructions')}
          value={isolateAccountNumbers(terms.paymentInstructions)}
        />
      ) : null}
    </ListGroup>
  );
}
