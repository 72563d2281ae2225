import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { exportDatabaseBytes } from '../../../dev/testing/installation';
import { renderApp } from '../../../dev/testing/renderApp';
import { startSeeder } from '../../../dev/testing/seedApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('a database that fails to open keeps its visits for the next try', async () => {
  const services = createTestServices();
  await (await startSeeder(services)).addVisit();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  const { user } = await renderApp({ services });
  expect(screen.getByText('Lineset could not start')).toBeOnTheScreen();
  await user.press(await findButton('Try again'));
  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test.each([
  ['from a newer release', 'PRAGMA user_version = 999', 'Update Lineset'],
  ['whose migration fails', 'PRAGMA user_version = 0', 'Lineset could not start'],
])('a database %s is left untouched', async (_name, statement, expectedTitle) => {
  const services = createTestServices();
  await (await startSeeder(services)).addVisit();
  await (await services.openDatabase()).execute(statement);
  const expectedBytes = Buffer.from(await exportDatabaseBytes(services));
  await renderApp({ services });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(expectedBytes.equals(await exportDatabaseBytes(services))).toBe(true);
});

describe('after a render error', () => {
  async function crashVisitEditor() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createTestServices();
    const DatePicker = (): never => {
      throw new Error('DatePicker failed to render');
    };
    const app = await renderApp({ services: { ...services, views: { ...services.views, DatePicker } } });
    await app.user.press(await findButton('New visit'));
    await app.user.type(await screen.findByLabelText('Customer name'), 'Priya');
    await app.user.press(await findButton(/Visit date/));
    await screen.findByText('Something went wrong');
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('trying again brings back the typed input', async () => {
    const { user } = await crashVisitEditor();
    await user.press(await findButton('Try again'));
    await user.press(await findButton('New visit'));
    expect(await screen.findByLabelText('Customer name')).toHaveDisplayValue('Priya');
  });

  test('a backup can still be made', async () => {
    const { user, services } = await crashVisitEditor();
    await user.press(await findButton('Make a backup'));
    await waitFor(() =>
      expect(services.getOutbox().sharedFiles).toMatchObject([{ name: 'Lineset backup 2026-06-15.zip' }]),
    );
  });
});
