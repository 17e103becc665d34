import { themes, type Tone } from '../../../theme';

const { colors } = themes.light;
const TONES: Tone[] = ['success', 'warning', 'danger', 'info', 'neutral'];

export const STYLESHEET = `
@page { size: A4; margin: 28pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 11px/1.5 Jakarta, Nastaliq, sans-serif; color: ${colors.text}; }
[lang="ur"] body { line-height: 2.2; }
h1, h2, p, ul { margin: 0; }
h1 { margin: 6px 0; font-size: 24px; line-height: normal; }
h2 { padding-top: 18px; font-size: 13px; page-break-after: avoid; }
ul { padding: 0; list-style: none; }
li { padding: 3px 0; line-height: 2.2; border-bottom: 1px solid ${colors.border}; }
tr, li { page-break-inside: avoid; }
header { padding-bottom: 10px; border-bottom: 3px solid ${colors.primary}; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.brand { color: ${colors.brand}; font-size: 13px; font-weight: 700; }
.muted, th { color: ${colors.textMuted}; }

.totals { display: flex; gap: 10px; margin-top: 14px; }
.totals p { flex: 1; padding: 8px 14px; border-radius: 12px; background: ${colors.brandTint}; }
.totals b { display: block; font-size: 17px; color: ${colors.brand}; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 0 6px; border-bottom: 1px solid ${colors.border}; text-align: start; }
th { padding-block: 10px 4px; font-size: 10px; }
td { height: 28px; line-height: normal; }
.turn { width: 36px; font-weight: 700; text-align: center; }
td.turn { color: ${colors.brand}; }
.amount { width: 110px; text-align: end; white-space: nowrap; }

.grid { page-break-before: always; }
.grid table { table-layout: fixed; }
.grid th:not(.name), .grid td:not(.name) { padding-inline: 0; text-align: center; }
.grid td { height: 33px; }
.grid th small { display: block; width: min-content; margin: auto; font-size: 8px; font-weight: 400; }
.grid .name { width: 150px; padding-inline: 0; }
.grid .name bdi {
  display: inline-block; max-width: 100%; padding: 4px 3px 0; line-height: 26px; vertical-align: middle;
  overflow: hidden; white-space: nowrap; text-overflow: ellipsis;
}
.grid.inline { page-break-before: auto; page-break-inside: avoid; }
.mark {
  display: inline-block; width: 24px; height: 24px; border: 2px solid transparent;
  border-radius: 7px; font: 700 12px/19px Jakarta, sans-serif; text-align: center; vertical-align: middle;
}
.mark.payout { border-color: ${colors.gold}; }
.legend { display: flex; flex-wrap: wrap; gap: 4px 12px; margin-top: 10px; font-size: 10px; }
${TONES.map((tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Tint`]}; }`).join('\n')}
`;
