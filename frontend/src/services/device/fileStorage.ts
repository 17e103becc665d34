import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';
import { USER_CACHE_DIRECTORIES } from './cacheDirectories';

const getFile = (fileName: string) => new File(Paths.document, fileName);

export const fileStorage: FileStorage = {
  saveFile: async (sourceUri, fileName) =>
    new File(sourceUri).copy(getFile(fileName), { overwrite: true }),
  getFileUri: (fileName) => getFile(fileName).uri,
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  async clearCache() {
    for (const directory of USER_CACHE_DIRECTORIES) {
      if (directory.exists) directory.delete();
    }
  },
  async createUploadPart(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`file does not exist: uri=${uri}`);
    return file;
  },
};
