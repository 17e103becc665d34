import { useEffect } from 'react';
import { View } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '../../frontend/src/services';
import { createEmitter } from '../../frontend/src/services/emitter';
import { requestPermission } from './permissions';

const scans = createEmitter<string>();

export const scanQrCode = scans.emit;

function QrScannerView({ style, onScan }: QrScannerViewProps) {
  useEffect(() => scans.subscribe(onScan), [onScan]);
  return <View testID="qr-scanner" style={[{ backgroundColor: 'black' }, style]} />;
}

export const qrScanner: QrScanner = {
  requestPermission: () => requestPermission('camera'),
  View: QrScannerView,
};
