import { ImageManipulator } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageProcessor } from './imageProcessor';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** A manipulator context for an upright portrait photo. */
function mockManipulator(save: () => Promise<void> = async () => undefined): { release: jest.Mock } {
  const release = jest.fn();
  let size = { width: 3000, height: 4000 };
  const context = {
    release,
    resize(newSize: typeof size): unknown {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release,
      saveAsync: () => save().then(() => ({ ...size, uri: 'saved' })),
    }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { release };
}

it('limits the longer edge of the upright image', async () => {
  mockManipulator();

  const image = await imageProcessor.encode('file:///photo.heic', { maxEdgePx: 2000, format: 'jpeg' });

  expect(image).toEqual({ uri: 'saved', width: 1500, height: 2000 });
});

it('releases the context and both bitmaps when saving fails', async () => {
  const { release } = mockManipulator(() => Promise.reject(new Error('No space left on device')));

  const result = imageProcessor.encode('file:///photo.heic', { maxEdgePx: 2000, format: 'jpeg' });

  await expect(result).rejects.toThrow('No space left');
  expect(release).toHaveBeenCalledTimes(3);
});

it.each(['/tmp/capture.jpg', 'file:///tmp/capture.jpg'])(
  'returns a file URI for capture %s',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    expect(await imageProcessor.captureView({} as View)).toBe('file:///tmp/capture.jpg');
  },
);
