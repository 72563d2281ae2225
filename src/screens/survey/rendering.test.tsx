import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { fillFields, openSystem, openTab, pressButton, renderSurvey } from '../../../dev/testing/survey';

function listHostElements(root = screen.root) {
  return root.findAll((element) => typeof element.type === 'string');
}

function isControl(element) {
  return element.type === 'TextInput' || ['button', 'radio', 'switch', 'tab'].includes(element.props.role);
}

function describeElement(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel ?? element.type;
}

function waitForPendingUpdates() {
  return new Promise((resolve) => setTimeout(resolve, 500));
}

/** A host element receives a new props object only when the component that creates it renders. */
async function listRerenderedElements(textByLabel) {
  await waitForPendingUpdates();
  const previousProps = new Set(listHostElements().map((element) => element.props));
  await fillFields(textByLabel);
  await waitForPendingUpdates();
  return listHostElements().filter((element) => !previousProps.has(element.props));
}

test('a keystroke in one of eight units re-renders the controls of that unit only', async () => {
  await renderSurvey({ example: 'vrf', brands: ['Norvane'] });
  await openSystem('VRF');
  await pressButton(/^3\. Office 3/);
  await screen.findByLabelText('Pipe route');

  const controls = (await listRerenderedElements({ 'Pipe route': '4' })).filter(isControl);

  const unitElements = new Set(listHostElements(screen.getByLabelText('Unit 3')));
  expect(controls.map(describeElement)).toContain('Pipe route');
  expect(controls.filter((control) => !unitElements.has(control)).map(describeElement)).toEqual([]);
});

test('a keystroke in the Room Editor re-renders no screen behind it', async () => {
  await renderSurvey({ example: 'multi-split', brands: ['Norvane'] });
  for (const tab of ['Systems', 'Materials', 'Quote', 'Rooms']) await openTab(tab);
  await pressButton(/^Lounge/);
  await screen.findByLabelText('Length');

  const elements = await listRerenderedElements({ Length: '9' });

  const behind = elements.filter((element) => isHiddenFromAccessibility(element) && isControl(element));
  expect(elements.map(describeElement)).toContain('Length');
  expect(behind.map(describeElement)).toEqual([]);
});
