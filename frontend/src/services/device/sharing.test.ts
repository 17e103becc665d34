import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = {
  fileName: 'Register.csv',
  mimeType: 'text/csv',
  content: Uint8Array.of(0xef, 0xbb, 0xbf, 0x41),
};

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it('opens the share sheet with a text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

it('shares the latest bytes under a repeated file name', async () => {
  await sharing.shareFile({ ...CSV_FILE, content: Uint8Array.of(0x42) });
  await sharing.shareFile(CSV_FILE);

  expect(await getSharedFile().bytes()).toEqual(CSV_FILE.content);
});

it('keeps a file name with path characters in the cache directory', async () => {
  await sharing.shareFile({ ...CSV_FILE, fileName: 'Office 2026/27 #2.csv' });

  expect(getSharedFile().uri).toBe(
    new File(Paths.cache, 'SharedFiles', 'Office 2026-27 -2.csv').uri,
  );
});
