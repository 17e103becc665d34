import { App } from '../../frontend/src/App';
import type { Services } from '../../frontend/src/services';
import { imagePicker } from '../../frontend/src/services/device/imagePicker';
import { createPushGateway } from '../../frontend/src/services/device/pushGateway';
import { AppWithControls } from '../controls/AppWithControls';
import { getDevServerUrl } from '../devServer';
import { createFakePushGateway } from '../fakePushGateway';
import { DateTimePicker } from './DateTimePicker';
import { createObservedEventStream } from './eventStream';
import { localNotifications, openNotification } from './localNotifications';
import { requestPermission } from './permissions';
import { PreviewWrapper, requestLocale } from './PreviewWrapper';
import { qrScanner, scanQrCode } from './qrScanner';
import { getRecords, updateRecords } from './records';
import { printer, sharing, showSystemDialog } from './sharing';
import { fileStorage, tokenStorage } from './storage';

const { apiUrl = getDevServerUrl(location.hostname), hideControls } = window.previewOptions ?? {};
const eventStream = createObservedEventStream(apiUrl);
const pushGateway = createFakePushGateway(createPushGateway(eventStream));

const services: Services = {
  tokenStorage,
  eventStream,
  pushGateway,
  localNotifications,
  fileStorage,
  imagePicker: {
    ...imagePicker,
    async pickImage(source) {
      const isGranted = (await requestPermission(source)) === 'granted';
      return isGranted ? imagePicker.pickImage(source) : { status: 'denied' };
    },
  },
  DateTimePicker,
  sharing,
  printer,
  qrScanner,
  systemSettings: {
    async openSettings() {
      updateRecords((records) => records.settingsOpenCount++);
      showSystemDialog('A phone opens the system settings of the app here.');
    },
  },
};

window.preview = {
  isLive: false,
  pushGateway,
  getRecords,
  openNotification,
  scanQrCode,
  setLocale: requestLocale,
};

// The browser's image drag would interrupt the app's pan gestures.
addEventListener('dragstart', (event) => event.preventDefault());

export function BrowserApp() {
  const Root = hideControls ? App : AppWithControls;
  return <Root services={services} apiUrl={apiUrl} wrapper={PreviewWrapper} />;
}
