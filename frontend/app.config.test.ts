import createConfig from './app.config';

function getApiUrl(value) {
  jest.replaceProperty(process, 'env', { ...process.env, BAARI_API_URL: value });
  return createConfig({ config: {} }).extra.apiUrl;
}

it.each([undefined, '', 'baari.example.com', 'http://baari.example.com'])(
  'refuses BAARI_API_URL=%s',
  (value) => {
    expect(() => getApiUrl(value)).toThrow('BAARI_API_URL must be an https URL');
  },
);

it.each([
  ['https://baari.example.com/', 'https://baari.example.com'],
  [' HTTPS://Example.com:8443/baari/ ', 'https://example.com:8443/baari'],
])('normalizes BAARI_API_URL=%s', (value, expectedUrl) => {
  expect(getApiUrl(value)).toBe(expectedUrl);
});
