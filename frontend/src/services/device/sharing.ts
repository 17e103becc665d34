import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, Sharing } from '../types';
import { SHARED_FILES_DIRECTORY } from './cacheDirectories';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

/** Characters that a file system or a file URI does not accept in a name. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(SHARED_FILES_DIRECTORY, fileName.replace(RESERVED_CHARACTERS, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },
};
