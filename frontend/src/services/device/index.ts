import { Linking } from 'react-native';

import { createEventStream } from '../../api/events';
import type { Services } from '../types';
import { DateTimePicker } from './DateTimePicker';
import { fileStorage } from './fileStorage';
import { imagePicker } from './imagePicker';
import { createLocalNotifications } from './localNotifications';
import { printer } from './printer';
import { createPushGateway } from './pushGateway';
import { qrScanner } from './qrScanner';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  const eventStream = createEventStream(apiUrl);
  return {
    tokenStorage,
    eventStream,
    pushGateway: createPushGateway(eventStream),
    localNotifications: createLocalNotifications(),
    fileStorage,
    imagePicker,
    DateTimePicker,
    sharing,
    printer,
    qrScanner,
    systemSettings: { openSettings: () => Linking.openSettings() },
  };
}
