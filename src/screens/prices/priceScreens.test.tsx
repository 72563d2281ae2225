import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../../../dev/testing/renderApp';

const HEADER = 'sku,category,description,unit,cost_price';

async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function openPriceList(app: RenderedApp): Promise<void> {
  await pressButton(app, 'Settings');
  await pressButton(app, /Price list/);
}

async function chooseFile(app: RenderedApp, ...lines: string[]): Promise<void> {
  app.services.filePicker.queueFile('prices.csv', lines.join('\n'));
  await pressButton(app, 'Choose a CSV file');
}

async function startFirstImport(...lines: string[]): Promise<RenderedApp> {
  const app = await renderApp();
  await openPriceList(app);
  await chooseFile(app, ...lines);
  return app;
}

async function startReplacement(): Promise<RenderedApp> {
  const app = await renderApp({ demoData: 'prices' });
  await openPriceList(app);
  await pressButton(app, /Import a new list/);
  await chooseFile(app, HEADER, 'P1,material,Pipe,m,1');
  return app;
}

describe('importing', () => {
  it('reports 10 items and 1 error, and Settings shows 10 items after confirming', async () => {
    const validRows = Array.from({ length: 10 }, (_, index) => `P${index},material,Part ${index},each,5.00`);
    const app = await startFirstImport(HEADER, ...validRows, 'BAD,material,Part,each,abc');

    expect(await screen.findByText('10 items, 1 error (row 11)')).toBeOnTheScreen();
    expect(screen.getByText('Cost price “abc” is not a number')).toBeOnTheScreen();
    await pressButton(app, 'Import');
    await pressButton(app, 'Done');

    expect(await screen.findByRole('button', { name: /Price list/ })).toHaveTextContent(
      /Version 1 · 10 items.*1 error/,
    );
  });

  it('keeps the old list when the review is cancelled', async () => {
    const app = await startReplacement();
    await pressButton(app, 'Cancel');
    expect(await screen.findByText('87 items')).toBeOnTheScreen();
  });

  it('shows a failed save and lets it be repeated', async () => {
    const app = await startReplacement();
    await screen.findByText('1 item, 0 errors');
    app.services.configure({ isDiskFull: true });
    await pressButton(app, 'Replace list');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    app.services.configure({ isDiskFull: false });
    await pressButton(app, 'Replace list');
    expect(await screen.findByText('1 item imported')).toBeOnTheScreen();
  });

  it('asks how an ambiguous price is written', async () => {
    const app = await startFirstImport(HEADER, 'P1,material,Pump,each,"29,990"');
    await app.user.press(await screen.findByRole('radio', { name: /It separates thousands/ }));
    await pressButton(app, 'Continue');
    expect(await screen.findByText('£29,990.00')).toBeOnTheScreen();
  });

  it('takes a model list to mapping, then refuses it for having no prices', async () => {
    const app = await startFirstImport('Model,Colour,Cooling W', 'A1,White,2600');
    await pressButton(app, 'Continue');
    expect(await screen.findByText('This file has no prices')).toBeOnTheScreen();
  });
});

describe('browsing', () => {
  it('hides cost and mark-up until they are asked for', async () => {
    const app = await renderApp({ demoData: 'prices' });
    await openPriceList(app);
    await app.user.paste(await screen.findByRole('searchbox'), 'NV-W20');
    expect(await screen.findByText('£303.55')).toBeOnTheScreen();
    expect(screen.queryByText(/£233.50/)).toBeNull();

    await pressButton(app, 'Show costs');
    expect(screen.getByText('Cost £233.50 + 30%')).toBeOnTheScreen();
  });
});

describe('linking', () => {
  const lines = [
    `${HEADER},brand,unit_type,capacity_kw`,
    'W1,equipment,Wall unit,each,100,Acme,wall,2.5',
    'H1,material,Blue tube,each,60,,,',
  ];

  it('asks for the length of a coil and prices one metre', async () => {
    const app = await startFirstImport(...lines);
    await pressButton(app, 'Import');
    await pressButton(app, /Drain hose/);
    await pressButton(app, /Blue tube/);
    await app.user.paste(await screen.findByLabelText('Length that its price buys'), '30');
    await pressButton(app, 'Save');
    expect(await screen.findByRole('button', { name: /Drain hose/ })).toHaveTextContent(
      /Blue tube.*£2\.\d\d\/m/,
    );
  });

  it('does not save hours without a rate', async () => {
    const app = await startFirstImport(...lines);
    await pressButton(app, 'Import');
    await pressButton(app, /Wall unit/);
    await app.user.paste(await screen.findByLabelText('Wall unit'), '4');
    await pressButton(app, 'Save');
    expect(await screen.findByText('Enter the rate for these hours')).toBeOnTheScreen();
  });
});
