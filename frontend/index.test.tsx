import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import './index';
import { installFakeServer } from './src/testing/fakeServer';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.baari.test' } },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));

it('starts on Sign-in with the device services and no test logins', async () => {
  installFakeServer({ 'GET /auth/channels': { channels: ['email'] } });
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dev controls')).toBeNull();
});
