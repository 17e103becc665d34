import type { Round } from '../../../api';
import { CELL_APPEARANCE, getStateLabelKey, LEGEND_STATES } from '../cellAppearance';
import { formatColumnDate } from '../formatColumnDate';
import type { CellState, RowView } from '../ledgerView';
import type { ReportContext } from '../reportContext';
import { html, type Html } from './html';

/** What fits on an A4 page at a readable size. */
const MAX_ROWS_PER_PAGE = 25;
const MAX_ROUNDS_PER_PAGE = 17;

/** Distinguishes the states in a black-and-white print. */
const STATE_SYMBOLS: Record<CellState, string> = {
  confirmed: '✓',
  submitted: '?',
  due: '•',
  partial: '½',
  rejected: '×',
  overdue: '!',
  upcoming: '',
};

/** Splits `items` into the fewest chunks of at most `maxSize`, as equal in size as possible. */
function splitEvenly<Item>(items: Item[], maxSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / maxSize);
  const size = Math.ceil(items.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function renderMark(state: CellState, isPayoutRound = false): Html {
  const className = `mark ${CELL_APPEARANCE[state].tone}${isPayoutRound ? ' payout' : ''}`;
  return html`<span class="${className}">${STATE_SYMBOLS[state]}</span>`;
}

function renderLegend({ t }: ReportContext): Html {
  const entries = LEGEND_STATES.map(
    (state) => html`<span>${renderMark(state)} ${t(getStateLabelKey(state))}</span>`,
  );
  return html`<p class="legend">
    ${entries}<span>${renderMark('upcoming', true)} ${t('ledger.theirTurn')}</span>
  </p>`;
}

function renderRow({ membership, cells }: RowView, rounds: Round[]): Html {
  const marks = cells
    .filter(({ round }) => rounds.includes(round))
    .map(({ state, isPayoutRound }) => html`<td>${renderMark(state, isPayoutRound)}</td>`);
  return html`<tr>
    <td class="turn">${membership.payoutRound}</td>
    <td class="name"><bdi>${membership.displayName}</bdi></td>
    ${marks}
  </tr>`;
}

function renderGrid(context: ReportContext, rows: RowView[], rounds: Round[]): Html {
  const { t, formatters, ledger } = context;
  const { name, frequency, slotCount } = ledger.committee;
  const headings = rounds.map(
    ({ number, dueDate }) =>
      html`<th>${number}<small>${formatColumnDate(dueDate, frequency, formatters)}</small></th>`,
  );

  return html`<section class="grid ${rounds.length === slotCount && 'inline'}">
    <div class="spread">
      <h2>
        ${t('ledger.report.roundRange', { first: rounds[0]?.number, last: rounds.at(-1)?.number })}
      </h2>
      <bdi class="muted">${name}</bdi>
    </div>
    <table>
      <thead>
        <tr>
          <th class="turn">${t('members.detail.turn')}</th>
          <th class="name">${t('ledger.member')}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map((row) => renderRow(row, rounds))}
      </tbody>
    </table>
    ${renderLegend(context)}
  </section>`;
}

/** The member-by-round grid, tiled over pages that each repeat the names, rounds and legend. */
export function renderGrids(context: ReportContext): Html[] {
  const { committee, rows } = context.ledger;
  return splitEvenly(committee.rounds, MAX_ROUNDS_PER_PAGE).flatMap((pageRounds) =>
    splitEvenly(rows, MAX_ROWS_PER_PAGE).map((pageRows) =>
      renderGrid(context, pageRows, pageRounds),
    ),
  );
}
