import { shareAsync } from 'expo-sharing';
import { releaseCapture } from 'react-native-view-shot';

import { createDeviceSharingService } from './sharing.device';

jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/tmp/capture.png',
  releaseCapture: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('the capture is shared as a file URI', async () => {
  await createDeviceSharingService().shareViewAsImage({});
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///tmp/capture.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('the capture is released when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no share target'));
  await expect(createDeviceSharingService().shareViewAsImage({})).rejects.toThrow();
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
