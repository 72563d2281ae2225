import { act, fireEvent, screen } from '@testing-library/react-native';

import type { VisitSeed } from '../../../dev/demo/seeder';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

const multiSplit: VisitSeed = { example: 'multi-split', brands: ['Norvane', 'Kaldera'] };

async function renderVisits(...seeds: VisitSeed[]) {
  const app = await renderApp({
    async seed(seeder) {
      for (const seed of seeds) await seeder.addVisit(seed);
    },
  });
  await screen.findByText('Priya Raman');
  return app;
}

test('acceptance check 1: a fresh install shows no visits and 30 trial days', async () => {
  await renderApp();
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
  expect(screen.getByText('Trial: 30 days left')).toBeOnTheScreen();
});

test('a failed load names its cause and can be retried', async () => {
  const services = createTestServices();
  let isListUnreadable = true;
  services.openDatabase = async () => {
    const connection = await services.database.open();
    return {
      ...connection,
      query: (sql, parameters) =>
        isListUnreadable && sql.includes('visit_summaries')
          ? Promise.reject(new Error('disk I/O error'))
          : connection.query(sql, parameters),
    };
  };
  const { user } = await renderApp({ services });
  await screen.findByText('The phone reported: disk I/O error');
  isListUnreadable = false;
  await user.press(screen.getByText('Try again'));
  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

describe('set-up steps', () => {
  test('stay on Home after the first visit', async () => {
    const { user } = await renderVisits({});
    await user.press(screen.getByText('Add your company'));
    expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
  });

  test('mark the finished one', async () => {
    await renderApp({ demoData: 'company' });
    await screen.findByText('No visits yet');
    expect(screen.getAllByLabelText('Done')).toHaveLength(1);
  });

  test('disappear when both are done', async () => {
    await renderApp({ demoData: 'prices' });
    await screen.findByText('No visits yet');
    expect(screen.queryByText('Before your first quote')).not.toBeOnTheScreen();
  });
});

describe('a visit’s card', () => {
  test('shows the status, date, job and offered total', async () => {
    await renderVisits({ ...multiSplit, stage: 'offered' });
    expect(screen.getByLabelText(/^Priya Raman/)).toHaveTextContent(
      /Quoted.*Today · Multi-split, 3 rooms.*£5,703\.72$/,
    );
  });

  test('shows the range of totals while none is offered', async () => {
    await renderVisits(multiSplit);
    expect(screen.getByText('£5,267.22 – £5,703.72')).toBeOnTheScreen();
  });

  test('is marked once its quote expires in the background', async () => {
    const { services } = await renderVisits({ ...multiSplit, stage: 'sent', ageDays: 30 });
    expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
    services.clock.advanceDays(1);
    act(() => services.device.setForeground(true));
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });
});

test('the summary shows the value awaiting a reply', async () => {
  await renderVisits({ ...multiSplit, stage: 'sent' });
  expect(screen.getByText('£5,704')).toBeOnTheScreen();
});

test('a search without matches leads back to all visits', async () => {
  const { user } = await renderVisits({});
  fireEvent.changeText(screen.getByLabelText('Name, address or phone'), 'Zanzibar');
  await user.press(await screen.findByText('Show all visits'));
  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('the status filter hides visits of another status', async () => {
  const { user } = await renderVisits({});
  await user.press(screen.getByLabelText('Sent'));
  expect(await screen.findByText('No matching visits')).toBeOnTheScreen();
});
