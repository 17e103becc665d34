import { buildCommittee, buildMembership, buildRound } from '../../../testing/builders';
import { buildDebt, buildLedger, buildLedgerRow } from '../../../testing/ledgerBuilders';
import { buildLedgerView } from '../ledgerView';
import { renderLedgerHtml } from './ledgerHtml';

function renderDocument({ committee, ledger, locale = 'en' }) {
  const view = buildLedgerView(
    buildCommittee({ currentRound: 2, ...committee }),
    buildLedger(ledger),
  );
  return renderLedgerHtml(view, { locale, updatedAt: Date.now(), fontFaces: '' });
}

it('escapes names in the title, the tables, part payments and covers', () => {
  const memberships = [1, 2, 3].map((slotNumber) =>
    buildMembership({ slotNumber, displayName: '<i>Ali</i>' }),
  );

  const document = renderDocument({
    committee: { name: '</title><i>', memberships },
    ledger: { debts: [buildDebt()] },
  });

  expect(document).not.toContain('<i>');
  expect(document).toContain('&#60;i&#62;Ali');
});

it('is right-to-left and translated in Urdu', () => {
  const document = renderDocument({ locale: 'ur' });

  expect(document).toContain('<html lang="ur" dir="rtl">');
  expect(document).toContain('موجود رقم');
});

it('has the settlement columns after a cancellation', () => {
  const document = renderDocument({ committee: { status: 'cancelled' } });

  expect(document).toMatch(/To get back.*To pay back/s);
  expect(document).not.toContain('Still to pay');
});

it.each([
  [2, 1],
  [17, 1],
  [18, 2],
  [26, 4],
  [50, 6],
])('prints each cell of %d slots once, on %d pages', (slotCount, expectedPageCount) => {
  const numbers = Array.from({ length: slotCount }, (_, index) => index + 1);
  const contributionStates = numbers.map(() => 'confirmed');

  const document = renderDocument({
    committee: {
      slotCount,
      memberships: numbers.map((slotNumber) => buildMembership({ slotNumber })),
      rounds: numbers.map((number) => buildRound({ number })),
    },
    ledger: {
      rows: numbers.map((slotNumber) => buildLedgerRow(slotNumber, { contributionStates })),
    },
  });

  expect(document.match(/<section/g)).toHaveLength(expectedPageCount);
  expect(document.match(/✓<\/span><\/td>/g)).toHaveLength(slotCount ** 2);
});
