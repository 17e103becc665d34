import type { Printer } from '../../../services';
import { fontAssets, fontFamilies } from '../../../theme';

const FONT_FACES = [
  { family: 'Jakarta', weight: 400, name: fontFamilies.latin.regular },
  { family: 'Jakarta', weight: 700, name: fontFamilies.latin.bold },
  { family: 'Nastaliq', weight: 400, name: fontFamilies.urdu.regular },
  { family: 'Nastaliq', weight: 700, name: fontFamilies.urdu.bold },
];

/** Returns the CSS that embeds the app's fonts, since a phone's web view may have no Nastaliq. */
export async function loadFontFaces(printer: Printer): Promise<string> {
  const rules = FONT_FACES.map(async ({ family, weight, name }) => {
    const url = await printer.loadFontUrl(fontAssets[name]);
    return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${url}"); }`;
  });
  return (await Promise.all(rules)).join('\n');
}
