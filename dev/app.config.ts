import type { ExpoConfig } from 'expo/config';

import appJson from '../frontend/app.json';

/** The app's configuration, with its relative paths resolved from this directory. */
const appConfig: ExpoConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./', '"../frontend/'),
);

const DEV_APPLICATION_ID = 'app.baari.mobile.dev';

export default {
  ...appConfig,
  name: 'Baari Dev',
  platforms: ['android', 'ios', 'web'],
  android: { ...appConfig.android, package: DEV_APPLICATION_ID },
  ios: { ...appConfig.ios, bundleIdentifier: DEV_APPLICATION_ID },
  web: { output: 'single' },
} satisfies ExpoConfig;
