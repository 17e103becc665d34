import { File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

beforeEach(async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('image bytes');
  await fileStorage.saveFile(pickedFile.uri, 'proof.jpg');
  pickedFile.delete();
});

it('keeps a copy in the document directory', async () => {
  expect(await new File(Paths.document, 'proof.jpg').text()).toBe('image bytes');
});

it('uploads a File, the only file part that expo/fetch accepts', async () => {
  const part = await fileStorage.createUploadPart(fileStorage.getFileUri('proof.jpg'));

  expect(part).toBeInstanceOf(File);
  expect(part.name).toBe('proof.jpg');
});

it('rejects the upload of a deleted file', async () => {
  await fileStorage.deleteFile('proof.jpg');

  await expect(fileStorage.createUploadPart(fileStorage.getFileUri('proof.jpg'))).rejects.toThrow(
    'does not exist',
  );
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

it.each([
  ['ImagePicker/photo.heic', false],
  ['ImageManipulator/photo.jpg', false],
  ['SharedFiles/Register.csv', false],
  ['ExponentAsset-font.ttf', true],
])('after clearCache, %s exists: %s', async (path, expected) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });

  await fileStorage.clearCache();

  expect(file.exists).toBe(expected);
});
