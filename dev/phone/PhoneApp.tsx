import Constants from 'expo-constants';

import { createDeviceServices } from '../../frontend/src/services/device';
import { AppWithControls } from '../controls/AppWithControls';
import { getDevServerUrl } from '../devServer';

const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = getDevServerUrl(metroHostname);
const services = createDeviceServices(apiUrl);

export function PhoneApp() {
  return <AppWithControls services={services} apiUrl={apiUrl} />;
}
