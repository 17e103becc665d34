import { act, renderHook } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { loadLocale, LocaleProvider, useTranslation } from '.';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function renderTranslation(locale) {
  const wrapper = ({ children }) => (
    <LocaleProvider initialLocale={locale}>{children}</LocaleProvider>
  );
  return renderHook(useTranslation, { wrapper }).result;
}

test.each([
  [['ur', 'en'], 'ur'],
  [['pa', 'ur'], 'ur'],
  [['fr'], 'en'],
])('a device set to %j starts in %s', async (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(await loadLocale()).toBe(expected);
});

test('switches the text and the direction at once', () => {
  const result = renderTranslation('en');

  act(() => result.current.setLocale('ur'));

  expect(result.current.t('common.appName')).toBe('باری');
  expect(result.current.direction).toBe('rtl');
});

test("the chosen language overrides the device's after a restart", async () => {
  getLocales.mockReturnValue([{ languageCode: 'ur' }]);
  const result = renderTranslation('ur');

  await act(async () => result.current.setLocale('en'));

  expect(await loadLocale()).toBe('en');
});
