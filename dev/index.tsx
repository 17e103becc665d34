import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// require() evaluates one branch only: the device services cannot load in a browser.
registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserApp').BrowserApp
    : require('./phone/PhoneApp').PhoneApp,
);
