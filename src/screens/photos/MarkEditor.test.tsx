import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { drawOnCanvas } from '../../../dev/testing/canvas';
import { type PhotoApp, renderPhotosTab } from '../../../dev/testing/photos';
import type { Mark } from '../../domain/media/types';

/** Counts the marks on the visible screen's canvas or preview. */
function countMarks(kind: Mark['kind']): number {
  return within(screen.getByTestId('fitted-view')).queryAllByTestId(`mark-${kind}`, {
    includeHiddenElements: true,
  }).length;
}

const drawStroke = () => drawOnCanvas([20, 20], [120, 90], [300, 200]);

function chooseTool({ user }: PhotoApp, name: string) {
  return user.press(screen.getByRole('radio', { name }));
}

async function openAnnotator(): Promise<PhotoApp> {
  const app = await renderPhotosTab(1);
  await app.pressButton('Whole site photo 1');
  await app.pressButton('Mark up');
  return app;
}

describe('annotator', () => {
  it('undoes and redoes a stroke', async () => {
    const { pressButton } = await openAnnotator();
    await drawStroke();
    await pressButton('Undo');
    expect(countMarks('stroke')).toBe(0);
    await pressButton('Redo');
    expect(countMarks('stroke')).toBe(1);
  });

  it('keeps typed text when its sheet is closed', async () => {
    const app = await openAnnotator();
    await chooseTool(app, 'Text');
    await drawOnCanvas([200, 100]);
    const field = screen.getByLabelText('Wording');
    await app.user.paste(field, 'Unit here');
    fireEvent(field, 'requestClose');
    expect(countMarks('text')).toBe(1);
  });

  it('erases a saved mark when the photo is edited again', async () => {
    const app = await openAnnotator();
    await drawStroke();
    await app.pressButton('Save');
    await app.pressButton('Edit marks');
    await chooseTool(app, 'Erase');
    await drawOnCanvas([120, 90]);
    await app.pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Mark up' })).toBeOnTheScreen();
  });

  it('shares the flattened copy of a marked photo', async () => {
    const { services, pressButton } = await openAnnotator();
    fireEvent(screen.getByTestId('stored-image'), 'load', { nativeEvent: {} });
    await drawStroke();
    await pressButton('Save');
    await pressButton('Share photo');
    await waitFor(() =>
      expect(services.getOutbox().sharedFiles).toMatchObject([{ name: expect.stringMatching(/^marked-/) }]),
    );
  });

  it('saves the marks without a capture while the photo has not loaded', async () => {
    const { services, pressButton } = await openAnnotator();
    const captureView = jest.spyOn(services.images, 'captureView');
    await drawStroke();
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit marks' });
    expect(captureView).not.toHaveBeenCalled();
  });

  it('keeps the marks when leaving is cancelled', async () => {
    const { pressButton } = await openAnnotator();
    await drawStroke();
    await pressButton('Close');
    await pressButton('Keep drawing');
    expect(countMarks('stroke')).toBe(1);
  });

  it('drops the marks and their draft when leaving is confirmed', async () => {
    const { pressButton } = await openAnnotator();
    await drawStroke();
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Mark up');
    expect(countMarks('stroke')).toBe(0);
  });

  it('restores unsaved marks after the app is killed', async () => {
    const { pressButton, restart, openPhotosTab } = await openAnnotator();
    await drawStroke();
    await restart();
    await openPhotosTab();
    await pressButton('Whole site photo 1');
    await pressButton(/You have unsaved marks/);
    expect(countMarks('stroke')).toBe(1);
  });

  it('restores a half-typed label after the app is killed', async () => {
    const app = await openAnnotator();
    await chooseTool(app, 'Text');
    await drawOnCanvas([200, 100]);
    await app.user.type(screen.getByLabelText('Wording'), 'Unit h');
    await app.restart();
    await app.openPhotosTab();
    await app.pressButton('Whole site photo 1');
    await app.pressButton('Mark up');
    expect(countMarks('text')).toBe(1);
  });

  it('stays open with its marks when the save fails', async () => {
    const { services, pressButton } = await openAnnotator();
    await drawStroke();
    services.configure({ isDiskFull: true });
    await pressButton('Save');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo to mark up')).toBeOnTheScreen();
    expect(countMarks('stroke')).toBe(1);
  });
});

describe('sketch', () => {
  it('saves a room and a symbol as a titled drawing', async () => {
    const app = await renderPhotosTab();
    await app.pressButton('Sketch');
    await drawOnCanvas([40, 40], [300, 300]);
    await chooseTool(app, 'Outdoor');
    await drawOnCanvas([170, 350]);
    await app.pressButton('Save');
    await app.user.paste(await screen.findByLabelText('Title'), 'Ground floor');
    await app.pressButton('Back');
    await app.pressButton('Drawing, Ground floor');
    expect([countMarks('rectangle'), countMarks('symbol')]).toEqual([1, 1]);
  });

  it('does not save an empty sheet', async () => {
    const { pressButton } = await renderPhotosTab();
    await pressButton('Sketch');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers an unsaved sketch after the app is killed', async () => {
    const { pressButton, restart, openPhotosTab } = await renderPhotosTab();
    await pressButton('Sketch');
    await drawOnCanvas([40, 40], [300, 300]);
    await restart();
    await openPhotosTab();
    await pressButton(/You have an unsaved sketch/);
    expect(countMarks('rectangle')).toBe(1);
  });
});
