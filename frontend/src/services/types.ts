import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EventSubscription, Notification, ServerEvent } from '../api/schema';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface EventStream {
  /** Keeps a connection open until the returned function is called or the token is refused. */
  connect(getSubscription: () => EventSubscription, onUnauthenticated: () => void): Unsubscribe;
  onEvent(listener: (event: ServerEvent) => void): Unsubscribe;
}

export interface PushGateway {
  /** Returns the token that identifies this installation to the server's PushSender. */
  register(): Promise<string>;
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
}

/** The fields shared by a stored notification and an upcoming reminder. */
export type NotificationData = Pick<Notification, 'id' | 'kind' | 'committeeId' | 'payload'>;

export interface LocalNotification {
  title: string;
  body: string;
  /** `data.id` is the identifier: scheduling it again replaces the pending notification. */
  data: NotificationData;
  /** RFC 3339 timestamp. Without it the notification is shown immediately. */
  scheduledAt?: string;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android notification channel. */
  setChannelName(name: string): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  listScheduled(): Promise<LocalNotification[]>;
  cancel(id: string): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  clear(): Promise<void>;
  /** Reports taps, starting with an unreported one from before the subscription. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
}

/** Files that survive a restart. Persist `fileName`, not the URI, which an iOS update changes. */
export interface FileStorage {
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the temporary copies of picked images and shared files. Saved files stay. */
  clearCache(): Promise<void>;
  /** Returns the FormData value that uploads the local file at `uri`. Rejects if it is missing. */
  createUploadPart(uri: string): Promise<Blob>;
}

export type ImageSource = 'camera' | 'gallery';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickerResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Requests the permission that `source` needs. The image is uncropped and may be HEIC. */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
  /** Returns, once, the image that was picked while Android had destroyed the activity. */
  getPendingImage(): Promise<PickedImage | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** All dates are in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
  content: Uint8Array;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface PrintDocument {
  html: string;
  orientation: 'portrait' | 'landscape';
}

export interface Printer {
  /** Returns a URL from which the printed HTML can load a bundled font. */
  loadFontUrl(fontAsset: number): Promise<string>;
  /** Returns the bytes of an A4 PDF. */
  renderPdf(document: PrintDocument): Promise<Uint8Array>;
}

export interface QrScannerViewProps {
  style?: StyleProp<ViewStyle>;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
}

export interface QrScanner {
  requestPermission(): Promise<PermissionStatus>;
  View: ComponentType<QrScannerViewProps>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
}

export interface Services {
  tokenStorage: TokenStorage;
  eventStream: EventStream;
  pushGateway: PushGateway;
  localNotifications: LocalNotifications;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;
  /** A modal picker with its own buttons. Mount it to open it; unmount it in either callback. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sharing: Sharing;
  printer: Printer;
  qrScanner: QrScanner;
  systemSettings: SystemSettings;
}
