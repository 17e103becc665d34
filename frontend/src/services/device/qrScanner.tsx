import { Camera, CameraView } from 'expo-camera';

import type { QrScanner, QrScannerViewProps } from '../types';

function QrScannerView({ style, onScan }: QrScannerViewProps) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  View: QrScannerView,
};
