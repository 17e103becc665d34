import { useMutation } from '@tanstack/react-query';

import { getData, useApi } from '../../../api';
import { stripBidiControls, toCalendarDate, useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { LedgerView } from '../ledgerView';
import { loadFontFaces } from './fontFaces';
import { renderLedgerHtml } from './ledgerHtml';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;
/** At four bytes a character this stays within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 50;

/** Builds the register in the app's language and hands the file to the share sheet. */
export function useExportLedgerMutation(ledger: LedgerView, updatedAt: number) {
  const api = useApi();
  const { t, locale } = useTranslation();
  const { printer, sharing } = useServices();
  const { id, name } = ledger.committee;

  async function createPdf() {
    const html = renderLedgerHtml(ledger, {
      locale,
      updatedAt,
      fontFaces: await loadFontFaces(printer),
    });
    return printer.renderPdf({ html, orientation: 'portrait' });
  }

  // Decoding the response as text would drop the byte order mark that Excel needs for Urdu.
  async function fetchCsv() {
    const params = { path: { id }, query: { locale } };
    return new Uint8Array(
      await getData(api.GET('/committees/{id}/ledger.csv', { params, parseAs: 'arrayBuffer' })),
    );
  }

  return useMutation({
    mutationFn: async (format: keyof typeof MIME_TYPES) => {
      const baseName = Array.from(stripBidiControls(name)).slice(0, MAX_NAME_LENGTH).join('');
      await sharing.shareFile({
        fileName: `${baseName} - ${t('ledger.title')} ${toCalendarDate(updatedAt)}.${format}`,
        mimeType: MIME_TYPES[format],
        content: await (format === 'pdf' ? createPdf() : fetchCsv()),
      });
    },
  });
}
