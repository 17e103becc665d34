import { fireEvent, render, screen } from '@testing-library/react-native';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ status: 'denied' }) },
  CameraView: 'CameraView',
}));

it('reports a denied camera permission', async () => {
  expect(await qrScanner.requestPermission()).toBe('denied');
});

it('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<qrScanner.View onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'K7M4QX' });

  expect(onScan).toHaveBeenCalledWith('K7M4QX');
});
