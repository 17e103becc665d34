import type { FileStorage, TokenStorage } from '../../frontend/src/services/types';

export const TOKEN_KEY = 'preview:token';

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  async deleteToken() {
    localStorage.removeItem(TOKEN_KEY);
    // The page's URL would otherwise reopen this user's last screen for the next user.
    history.replaceState(null, '', '/');
  },
};

const getFileKey = (fileName: string) => `preview:file:${fileName}`;

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const fileStorage: FileStorage = {
  async saveFile(sourceUri, fileName) {
    localStorage.setItem(getFileKey(fileName), await encodeDataUrl(await readBlob(sourceUri)));
  },
  getFileUri: (fileName) => localStorage.getItem(getFileKey(fileName)) ?? `missing:${fileName}`,
  deleteFile: async (fileName) => localStorage.removeItem(getFileKey(fileName)),
  clearCache: async () => {},
  createUploadPart: readBlob,
};
