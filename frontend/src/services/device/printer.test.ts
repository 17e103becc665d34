import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3);
const file = new File(Paths.cache, 'output');

beforeEach(() => {
  file.write(CONTENT);
  printToFileAsync.mockResolvedValue({ uri: file.uri });
});

it('returns the bytes of the PDF and leaves no file behind', async () => {
  expect(await printer.renderPdf({ html: '<p>', orientation: 'portrait' })).toEqual(CONTENT);
  expect(file.exists).toBe(false);
});

it('prints landscape on A4', async () => {
  await printer.renderPdf({ html: '<p>', orientation: 'landscape' });

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>', width: 842, height: 595 });
});

it('embeds a bundled font as a data URL', async () => {
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });

  expect(await printer.loadFontUrl(1)).toBe('data:font/ttf;base64,AQID');
});
