import { getTotals, type RowView } from '../ledgerView';
import type { ReportContext } from '../reportContext';
import { html, type Html } from './html';

const AMOUNT_COLUMNS = {
  paid: (row: RowView) => row.paidMinor,
  received: (row: RowView) => row.receivedMinor,
  remaining: (row: RowView) => row.remainingMinor,
  toGetBack: (row: RowView) => Math.max(row.netMinor, 0),
  toPayBack: (row: RowView) => Math.max(-row.netMinor, 0),
};

function renderHeader({ ledger, t, formatMoney, timestampText }: ReportContext): Html {
  const { name, status, frequency, contributionMinor, potMinor, currentRound, slotCount } =
    ledger.committee;
  const terms = t('ledger.report.terms', {
    amount: formatMoney(contributionMinor),
    interval: t(`members.interval.${frequency}`),
    pot: formatMoney(potMinor),
    progress: t(
      status === 'completed' || status === 'cancelled'
        ? `ledger.report.${status}`
        : 'common.roundOf',
      { number: currentRound, total: slotCount },
    ),
  });
  const totals = getTotals(ledger).map(
    ({ key, amountMinor }) =>
      html`<p>${t(`ledger.totals.${key}`)}<b>${formatMoney(amountMinor)}</b></p>`,
  );

  return html`<header>
      <p class="spread">
        <span class="brand">${t('common.appName')} · ${t('ledger.title')}</span>
        <span class="muted">${timestampText}</span>
      </p>
      <h1><bdi>${name}</bdi></h1>
      <p class="muted">${terms}</p>
    </header>
    <div class="totals">${totals}</div>`;
}

function renderMemberTable({ ledger, t, formatMoney }: ReportContext): Html {
  const balanceColumns =
    ledger.committee.status === 'cancelled'
      ? (['toGetBack', 'toPayBack'] as const)
      : (['remaining'] as const);
  const columns = ['paid', 'received', ...balanceColumns] as const;
  const renderAmount = (amountMinor: number) =>
    html`<td class="amount">${amountMinor > 0 ? formatMoney(amountMinor) : '–'}</td>`;
  const renderRow = (row: RowView) =>
    html`<tr>
      <td class="turn">${row.membership.payoutRound}</td>
      <td><bdi>${row.membership.displayName}</bdi></td>
      ${columns.map((column) => renderAmount(AMOUNT_COLUMNS[column](row)))}
    </tr>`;

  return html`<h2>${t('common.tabs.members')}</h2>
    <table>
      <thead>
        <tr>
          <th class="turn">${t('members.detail.turn')}</th>
          <th>${t('ledger.member')}</th>
          ${columns.map((column) => html`<th class="amount">${t(`ledger.totals.${column}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${ledger.rows.map(renderRow)}
      </tbody>
    </table>`;
}

function describePartPayments({ ledger, t, formatMoney }: ReportContext): string[] {
  const total = formatMoney(ledger.committee.contributionMinor);
  return ledger.rows.flatMap(({ membership, cells }) =>
    cells
      .filter(({ isPartlyPaid }) => isPartlyPaid)
      .map(({ round, paidMinor }) =>
        t('ledger.report.partPayment', {
          name: membership.displayName,
          number: round.number,
          paid: formatMoney(paidMinor),
          total,
        }),
      ),
  );
}

function renderList(title: string, items: string[]): Html | undefined {
  if (items.length === 0) return undefined;
  return html`<h2>${title}</h2>
    <ul>
      ${items.map((item) => html`<li>${item}</li>`)}
    </ul>`;
}

/** The terms, the totals, each member's figures, part payments and unsettled covers. */
export function renderSummary(context: ReportContext): (Html | undefined)[] {
  const { ledger, t, describeDebt } = context;
  return [
    renderHeader(context),
    renderMemberTable(context),
    renderList(t('ledger.report.partPayments'), describePartPayments(context)),
    renderList(t('ledger.debts.title'), ledger.debts.map(describeDebt)),
  ];
}
