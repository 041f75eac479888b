import { shareAsync } from 'expo-sharing';

import { createDeviceSharingService } from './sharing.device';

const IMAGE_URI = 'file:///cache/shared-files/gradestep-pay-summary.png';

const mockFilesByUri = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({
    uri: `${parentUri}/${name}`,
    exists: mockFilesByUri.size > 0,
    create() {},
    delete: () => mockFilesByUri.clear(),
  })),
  File: jest.fn((directory, name) => {
    const uri = `${directory.uri}/${name}`;
    return {
      uri,
      create() {},
      write: (content, { encoding }) => mockFilesByUri.set(uri, { content, encoding }),
    };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));

test('the capture is shared as a named PNG file', async () => {
  await createDeviceSharingService().shareViewAsImage({});
  expect(shareAsync).toHaveBeenCalledWith(IMAGE_URI, expect.objectContaining({ mimeType: 'image/png' }));
});

test('the image is still readable after the share sheet closes', async () => {
  await createDeviceSharingService().shareViewAsImage({});
  expect(mockFilesByUri.get(IMAGE_URI)).toEqual({ content: 'iVBORw0KGgo=', encoding: 'base64' });
});

test('the next launch deletes the shared files', async () => {
  await createDeviceSharingService().shareJsonFile('backup.json', '{}');
  createDeviceSharingService();
  expect(mockFilesByUri.size).toBe(0);
});
