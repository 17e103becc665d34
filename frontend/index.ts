import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device';

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services, apiUrl }));
