import { View } from 'react-native';

import type { Notification, ServerEvent } from '../api/schema';
import type {
  DateTimePickerProps,
  EventStream,
  ImagePickerResult,
  ImageSource,
  LocalNotification,
  NotificationData,
  PermissionStatus,
  PickedImage,
  PrintDocument,
  QrScannerViewProps,
  Services,
  SharedFile,
} from '../services';
import { createEmitter } from '../services/emitter';

export const PICKED_IMAGE = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };

const grantPermission = async (): Promise<PermissionStatus> => 'granted';

function createFakeTokenStorage(initialToken: string | null) {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token: string) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeEventStream() {
  const { emit, subscribe } = createEmitter<ServerEvent>();
  const connect: EventStream['connect'] = () => jest.fn();
  return { emit, connect: jest.fn(connect), onEvent: subscribe };
}

function createFakePushGateway() {
  const { emit, subscribe } = createEmitter<Notification>();
  return { emit, register: async () => 'device-token', onMessage: subscribe };
}

function createFakeLocalNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  const shown: LocalNotification[] = [];
  const { emit, subscribe } = createEmitter<NotificationData>();
  return {
    scheduled,
    shown,
    emitOpen: emit,
    getPermission: jest.fn(grantPermission),
    requestPermission: jest.fn(grantPermission),
    setChannelName: jest.fn(async (_name: string) => {}),
    schedule: jest.fn(async (notification: LocalNotification) => {
      if (notification.scheduledAt) scheduled.set(notification.data.id, notification);
      else shown.push(notification);
    }),
    listScheduled: async () => [...scheduled.values()],
    cancel: async (id: string) => void scheduled.delete(id),
    clear: async () => scheduled.clear(),
    onOpen: subscribe,
  };
}

function createFakeFileStorage() {
  const fileNames = new Set<string>();
  return {
    fileNames,
    saveFile: jest.fn(async (_sourceUri: string, fileName: string) => void fileNames.add(fileName)),
    getFileUri: (fileName: string) => `file:///documents/${fileName}`,
    deleteFile: async (fileName: string) => void fileNames.delete(fileName),
    clearCache: jest.fn(async () => {}),
    createUploadPart: jest.fn(async (uri: string) => new Blob([uri], { type: 'image/jpeg' })),
  };
}

/**
 * In-memory services. Drive the two views with `fireEvent`: `confirm` or `cancel` on the test id
 * `date-time-picker`, and `scan` on `qr-scanner`.
 */
export function createFakeServices(initialToken: string | null = null) {
  return {
    tokenStorage: createFakeTokenStorage(initialToken),
    eventStream: createFakeEventStream(),
    pushGateway: createFakePushGateway(),
    localNotifications: createFakeLocalNotifications(),
    fileStorage: createFakeFileStorage(),
    imagePicker: {
      pickImage: jest.fn(async (_source: ImageSource): Promise<ImagePickerResult> => ({
        status: 'picked',
        image: PICKED_IMAGE,
      })),
      getPendingImage: jest.fn(async (): Promise<PickedImage | null> => null),
    },
    DateTimePicker: (props: DateTimePickerProps) => <View testID="date-time-picker" {...props} />,
    sharing: {
      shareText: jest.fn(async (_message: string) => {}),
      shareFile: jest.fn(async (_file: SharedFile) => {}),
    },
    printer: {
      loadFontUrl: async () => 'data:font/ttf;base64,',
      renderPdf: jest.fn(async (_document: PrintDocument) => new Uint8Array()),
    },
    qrScanner: {
      requestPermission: jest.fn(grantPermission),
      View: (props: QrScannerViewProps) => <View testID="qr-scanner" {...props} />,
    },
    systemSettings: { openSettings: jest.fn(async () => {}) },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
