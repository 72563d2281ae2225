import { advanceTrial, getTrialDaysLeft, startTrial } from './trial';

const DAY_MS = 86_400_000;
const START_TIME = Date.UTC(2026, 5, 1);

function getDaysLeftAfterReadings(...dayOffsets: number[]) {
  const clockTimes = dayOffsets.map((dayOffset) => START_TIME + dayOffset * DAY_MS);
  return getTrialDaysLeft(clockTimes.reduce(advanceTrial, startTrial(START_TIME)));
}

test('a new trial has 30 days left', () => {
  expect(getDaysLeftAfterReadings()).toBe(30);
});

test('a started day counts as a whole day', () => {
  expect(getDaysLeftAfterReadings(29.99)).toBe(1);
});

test.each([30, 400])('the trial has ended after %d days', (dayCount) => {
  expect(getDaysLeftAfterReadings(dayCount)).toBe(0);
});

test('setting the clock back returns no days', () => {
  expect(getDaysLeftAfterReadings(20, 5)).toBe(10);
});

test('setting the clock back does not reopen an ended trial', () => {
  expect(getDaysLeftAfterReadings(31, 1)).toBe(0);
});

test('the trial keeps running while the clock is behind', () => {
  expect(getDaysLeftAfterReadings(20, -365, -361)).toBe(6);
});

test('correcting a clock that was reset by years costs no days', () => {
  expect(getDaysLeftAfterReadings(5, -20_000, 6)).toBe(24);
});
