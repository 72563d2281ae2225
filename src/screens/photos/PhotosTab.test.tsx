import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderPhotosTab } from '../../../dev/testing/photos';

const explanation = 'Lineset cannot use the camera';

function findPhoto(name: string) {
  return screen.findByRole('button', { name });
}

describe('acceptance check 11: camera permission denied', () => {
  it.each(['denied', 'blocked'] as const)(
    'explains a %s camera, and the library still works',
    async (cameraPermission) => {
      const { services, pressButton } = await renderPhotosTab();
      services.configure({ cameraPermission });
      await pressButton('Add photo');
      expect(await screen.findByText(explanation)).toBeOnTheScreen();

      services.camera.queueImages({}, {});
      await pressButton(/Choose from library/);
      expect(await findPhoto('Whole site photo 2')).toBeOnTheScreen();
    },
  );

  it('explains a refusal of the first prompt', async () => {
    const { services, pressButton } = await renderPhotosTab();
    services.configure({ cameraPermission: 'undetermined', cameraPromptAnswer: 'blocked' });
    await pressButton('Add photo');
    await pressButton(/Take a photo/);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
  });

  it('opens Settings, and offers the camera on returning with the permission', async () => {
    const { services, pressButton } = await renderPhotosTab();
    services.configure({ cameraPermission: 'blocked' });
    await pressButton('Add photo');
    await pressButton(/Open Settings/);
    expect(services.getOutbox().settingsOpenCount).toBe(1);

    services.configure({ cameraPermission: 'granted' });
    await act(async () => services.device.setForeground(true));
    expect(screen.getByRole('button', { name: /Take a photo/ })).toBeOnTheScreen();
    expect(screen.queryByText(explanation)).toBeNull();
  });
});

it('asks for the camera at the point of use, then adds the photo', async () => {
  const { services, pressButton } = await renderPhotosTab();
  services.configure({ cameraPermission: 'undetermined' });
  services.camera.queueImages({});
  await pressButton('Add photo');
  await pressButton(/Take a photo/);
  expect(await findPhoto('Whole site photo 1')).toBeOnTheScreen();
});

it('shows a photo that failed, and adds it on a retry', async () => {
  const { services, pressButton } = await renderPhotosTab();
  jest.spyOn(services.images, 'encode').mockRejectedValueOnce(new Error('ENOSPC'));
  services.camera.queueImages({});
  await pressButton('Add photo');
  await pressButton(/Take a photo/);
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await findPhoto('Whole site photo 1')).toBeOnTheScreen();
});

it('tags a photo that is added from a room', async () => {
  const { services, user, pressButton } = await renderPhotosTab();
  await user.press(screen.getByRole('tab', { name: 'Rooms' }));
  await pressButton(/^Lounge/);
  services.camera.queueImages({});
  await pressButton('Add photo');
  await pressButton(/Take a photo/);
  await pressButton('Photo 1');
  expect(await screen.findByRole('radio', { name: 'Lounge' })).toBeChecked();
});

it('keeps a caption and a tag after a restart', async () => {
  const { user, pressButton, restart, openPhotosTab } = await renderPhotosTab(1);
  await pressButton('Whole site photo 1');
  await user.paste(await screen.findByLabelText('Caption'), 'Rear wall');
  await user.press(screen.getByRole('radio', { name: 'Multi-split' }));
  await restart();
  await openPhotosTab();
  expect(await findPhoto('Multi-split photo 1, Rear wall')).toBeOnTheScreen();
});

it('steps to the next photo with its own caption', async () => {
  const { user, pressButton } = await renderPhotosTab(2);
  await pressButton('Whole site photo 1');
  await user.paste(await screen.findByLabelText('Caption'), 'Rear wall');
  await pressButton('Next photo');
  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('');
});

it('deletes a photo after asking', async () => {
  const { services, pressButton } = await renderPhotosTab(1);
  await pressButton('Whole site photo 1');
  await pressButton('Delete photo');
  await pressButton('Delete');
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await services.files.listFiles('visits')).toEqual([]));
});

it('shows a placeholder for a missing file', async () => {
  await renderPhotosTab(1);
  fireEvent(screen.getByTestId('stored-image'), 'error', { nativeEvent: { error: 'No such file' } });
  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

it('shows photos but allows no change once the subscription has expired', async () => {
  const { services, pressButton, restart, openPhotosTab } = await renderPhotosTab(1);
  services.clock.advanceDays(31);
  await restart();
  await pressButton('View visits');
  await openPhotosTab();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  await pressButton('Whole site photo 1');
  expect(await screen.findByRole('button', { name: 'Mark up' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});
