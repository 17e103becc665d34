import { encodeProofImage } from './encodeProofImage';
import { NO_EDIT } from './geometry';

/** `byteCounts` are the file sizes of the successive encodings. */
function encodeImage(fileName, { edit = NO_EDIT, byteCounts = [200_000] } = {}) {
  const remaining = [...byteCounts];
  const fileStorage = {
    createUploadPart: async (uri) => ({ size: uri.endsWith(fileName) ? 0 : remaining.shift() }),
  };
  return encodeProofImage(`file:///cache/${fileName}`, edit, fileStorage);
}

test.each([
  ['a 12-megapixel HEIC photo', '3024x4032.heic', 1200, 1600],
  ['a landscape photo', '4000x3000.jpg', 1600, 1200],
  ['a long screenshot', '1080x6000.png', 1080, 6000],
  ['a screenshot of over 25 megapixels', '1000x32000.png', 500, 16000],
  ['a small image', '300x400.jpg', 300, 400],
])('%s (%s) becomes a JPEG of %i×%i', async (_description, fileName, width, height) => {
  expect(await encodeImage(fileName)).toEqual({
    uri: expect.stringMatching(/\.jpeg$/),
    width,
    height,
  });
});

test('a crop is taken from the rotated original at full resolution', async () => {
  const edit = { rotation: 90, crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 } };

  expect(await encodeImage('3000x4000.jpg', { edit })).toMatchObject({ width: 1000, height: 1500 });
});

test('a photo over 400 KB is encoded again at a lower quality', async () => {
  const { uri } = await encodeImage('3000x4000.jpg', { byteCounts: [400_001, 300_000] });

  expect(uri).toContain('1200x1600-q0.55');
});

test('a photo that is still over 400 KB is also scaled down', async () => {
  const { uri } = await encodeImage('3000x4000.jpg', { byteCounts: [900_000, 600_000] });

  expect(uri).toContain('960x1280-q0.45');
});

test('a long screenshot keeps its quality above 400 KB', async () => {
  const { uri } = await encodeImage('1080x6000.png', { byteCounts: [700_000] });

  expect(uri).toContain('1080x6000-q0.75');
});
