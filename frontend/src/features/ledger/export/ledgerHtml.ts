import { isRTLLocale } from '../../../i18n';
import type { LedgerView } from '../ledgerView';
import { createReportContext, type ReportOptions } from '../reportContext';
import { renderGrids } from './gridHtml';
import { html } from './html';
import { STYLESHEET } from './stylesheet';
import { renderSummary } from './summaryHtml';

interface LedgerHtmlOptions extends ReportOptions {
  /** `@font-face` rules for the families Jakarta and Nastaliq. */
  fontFaces: string;
}

/** The register as an A4 document for the print service. */
export function renderLedgerHtml(ledger: LedgerView, options: LedgerHtmlOptions): string {
  const { locale, fontFaces } = options;
  const context = createReportContext(ledger, options);
  return html`<!doctype html>
    <html lang="${locale}" dir="${isRTLLocale(locale) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${ledger.committee.name}</title>
        ${{ markup: `<style>${fontFaces}${STYLESHEET}</style>` }}
      </head>
      <body>
        ${renderSummary(context)} ${renderGrids(context)}
      </body>
    </html>`.markup;
}
