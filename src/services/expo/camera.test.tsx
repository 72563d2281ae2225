import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: jest.requireActual('expo-image-picker').PermissionStatus,
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const getPermissions = ImagePicker.getCameraPermissionsAsync as jest.Mock;
const launchCamera = jest.mocked(ImagePicker.launchCameraAsync);
const getPendingResult = jest.mocked(ImagePicker.getPendingResultAsync);

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])('maps $status with canAskAgain=$canAskAgain to $expected', async ({ status, canAskAgain, expected }) => {
  getPermissions.mockResolvedValue({ status, canAskAgain, granted: status === 'granted' });

  expect(await camera.getPermission()).toBe(expected);
});

it('returns null when the camera is cancelled', async () => {
  launchCamera.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

it('returns the photo that was pending when the app was killed', async () => {
  const image = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };
  getPendingResult.mockResolvedValue({ canceled: false, assets: [image] });

  expect(await camera.getPendingImages()).toEqual([image]);
});

it.each([null, { code: 'E_PICKER', message: 'Failed' }])(
  'has no pending images for result %j',
  async (result) => {
    getPendingResult.mockResolvedValue(result);

    expect(await camera.getPendingImages()).toEqual([]);
  },
);
