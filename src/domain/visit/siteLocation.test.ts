import { describeAccuracy } from './siteLocation';

test.each([
  [7.2, 'Accurate to 8 m'],
  [100, 'Accurate to 100 m'],
  [2350, 'Approximate, within 2.4 km'],
  [null, 'Accuracy not reported'],
])('an accuracy of %s m reads "%s"', (accuracyM, expectedText) => {
  expect(describeAccuracy({ latitude: 53.8, longitude: -1.5, accuracyM })).toBe(expectedText);
});
