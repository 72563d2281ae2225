import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { startSeeder } from '../../../dev/testing/seedApp';
import { createOptionalDecimalSchema, formatFieldValue } from '../../domain/fieldSchemas';
import { StoresContext } from '../../store/context';
import { FormTextField } from './FormTextField';
import { useAutosaveForm } from './useAutosaveForm';

const schema = z.object({
  lengthMm: createOptionalDecimalSchema({ decimalCount: 3, min: 500, max: 30_000 }),
  name: z.string(),
});

function RoomForm({ record }) {
  const { lengthMm, name } = useStore(record);
  const values = { lengthMm: formatFieldValue(lengthMm, 3), name };
  const { control } = useAutosaveForm({ draftKey: 'room', schema, values, onSave: record.setState });
  return (
    <>
      <FormTextField control={control} name="lengthMm" label="Length" />
      <FormTextField control={control} name="name" label="Name" />
    </>
  );
}

async function renderForm(services = createTestServices()) {
  const { stores } = await startSeeder(services);
  const record = createStore(() => ({ lengthMm: 6000, name: 'Lounge' }));
  render(
    <StoresContext value={stores}>
      <RoomForm record={record} />
    </StoresContext>,
  );
  await act(async () => undefined);
  return { services, record };
}

async function enterTexts(label, ...texts) {
  for (const text of texts) await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

it('saves a valid field as it is typed', async () => {
  const { record } = await renderForm();
  await enterTexts('Length', '4,5');
  expect(record.getState().lengthMm).toBe(4500);
});

it('keeps the typed text of a saved value', async () => {
  await renderForm();
  await enterTexts('Length', '4.');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('4.');
});

it('does not keep the valid prefix of an out-of-range value', async () => {
  const { record } = await renderForm();
  await enterTexts('Length', '4', '45');
  expect(record.getState().lengthMm).toBe(6000);
});

it('keeps the value that the field had on blur when it later becomes invalid', async () => {
  const { record } = await renderForm();
  await enterTexts('Length', '5');
  await act(async () => fireEvent(screen.getByLabelText('Length'), 'blur'));
  await enterTexts('Length', '4', '45');
  expect(record.getState().lengthMm).toBe(5000);
});

it('saves other fields while one is invalid', async () => {
  const { record } = await renderForm();
  await enterTexts('Length', '45');
  await enterTexts('Name', 'Snug');
  expect(record.getState()).toEqual({ lengthMm: 6000, name: 'Snug' });
});

it('restores invalid text after a restart', async () => {
  const { services } = await renderForm();
  await enterTexts('Length', '4', '45');
  screen.unmount();
  await renderForm(services);
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('45');
});

it('shows a change that was made elsewhere', async () => {
  const { record } = await renderForm();
  await act(async () => record.setState({ lengthMm: 9000 }));
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('9');
});
