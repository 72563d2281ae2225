import { Linking } from 'react-native';

import { device } from './device';

it.each([
  ['07700 900412', 'tel:07700900412'],
  ['(0113) 496-0142', 'tel:01134960142'],
  ['+44 (0)113 496 0142', 'tel:+441134960142'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await device.callPhone(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
