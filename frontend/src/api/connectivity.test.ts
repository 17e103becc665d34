import NetInfo from '@react-native-community/netinfo';

import { API_URL } from '../testing/fakeServer';
import { configureQueryManagers } from './connectivity';

test.each([
  ["the server's health response", true, '{"status":"ok"}'],
  ["a captive portal's page", false, '<html>'],
])('with %s, reachability is %s', async (_name, isExpected, body) => {
  configureQueryManagers(API_URL);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  // NetInfo treats a rejection as unreachable.
  expect(await reachabilityTest(new Response(body)).catch(() => false)).toBe(isExpected);
});
