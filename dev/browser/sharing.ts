import { Asset } from 'expo-asset';

import type { Printer, Sharing } from '../../frontend/src/services';
import { updateRecords } from './records';

/** Stands in for system UI. Tests, which hide the controls, read the records instead. */
export function showSystemDialog(message: string) {
  if (!window.previewOptions?.hideControls) window.alert(message);
}

function downloadFile(fileName: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  async shareText(message) {
    updateRecords((records) => records.sharedTexts.push(message));
    showSystemDialog(message);
  },
  async shareFile({ fileName, mimeType, content }) {
    const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
    updateRecords((records) => records.sharedFiles.push({ fileName, mimeType, text }));
    downloadFile(fileName.replace(/\.pdf$/, '.html'), text);
  },
};

/** A page cannot render a PDF, so the result holds the document's HTML. */
export const printer: Printer = {
  loadFontUrl: async (fontAsset) => new URL(Asset.fromModule(fontAsset).uri, location.href).href,
  async renderPdf(printDocument) {
    updateRecords((records) => records.printedDocuments.push(printDocument));
    return new TextEncoder().encode(printDocument.html);
  },
};
