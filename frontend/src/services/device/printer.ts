import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../types';

const A4_SIZES_POINTS = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

/** Applied on iOS only. Android takes its margins from the document's `@page` rule. */
const MARGINS_POINTS = { top: 28, right: 28, bottom: 28, left: 28 };

export const printer: Printer = {
  // A data URL, because the web view that prints on iOS cannot read local files.
  async loadFontUrl(fontAsset) {
    const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
  async renderPdf({ html, orientation }) {
    const { uri } = await printToFileAsync({
      html,
      margins: MARGINS_POINTS,
      ...A4_SIZES_POINTS[orientation],
    });
    const file = new File(uri);
    const content = await file.bytes();
    file.delete();
    return content;
  },
};
