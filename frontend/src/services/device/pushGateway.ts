import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import type { EventStream, PushGateway } from '../types';

const INSTALLATION_ID_KEY = 'baari.installationId';

async function loadInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const id = createUuid();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

/** Receives pushes over the app's own WebSocket, so no push vendor is involved. */
export function createPushGateway(eventStream: EventStream): PushGateway {
  return {
    register: loadInstallationId,
    onMessage: (listener) =>
      eventStream.onEvent((event) => {
        if (event.type === 'push' && event.payload) listener(event.payload);
      }),
  };
}
