import type { Locale } from '../../frontend/src/api/schema';
import type {
  LocalNotification,
  NotificationData,
  PermissionStatus,
  PrintDocument,
} from '../../frontend/src/services/types';
import type { FakePushGateway } from '../fakePushGateway';

export type PermissionName = 'camera' | 'gallery' | 'notifications';

/** Set on `window.previewOptions` before the bundle loads. */
export interface PreviewOptions {
  apiUrl?: string;
  hideControls?: boolean;
  /** Defaults to granted. An undetermined permission is granted when it is requested. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
}

/** What the stand-ins were asked to do, oldest first. */
export interface PreviewRecords {
  sharedTexts: string[];
  sharedFiles: { fileName: string; mimeType: string; text: string }[];
  printedDocuments: PrintDocument[];
  scheduledNotifications: LocalNotification[];
  shownNotifications: LocalNotification[];
  permissionRequests: PermissionName[];
  settingsOpenCount: number;
}

/** Exposed as `window.preview` for tests and the browser console. */
export interface PreviewControls {
  pushGateway: FakePushGateway;
  /** Whether the server has accepted the current WebSocket. */
  isLive: boolean;
  getRecords(): PreviewRecords;
  openNotification(data: NotificationData): void;
  scanQrCode(text: string): void;
  setLocale(locale: Locale): void;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    preview: PreviewControls;
  }
}
