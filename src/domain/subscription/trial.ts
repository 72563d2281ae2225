import type { Trial } from './types';

export const TRIAL_DAY_COUNT = 30;
const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * DAY_MS;

export function startTrial(clockTime: number): Trial {
  return { startedAt: clockTime, elapsedMs: 0, lastClockTime: clockTime };
}

/**
 * Adds the clock's forward step since its last reading. A backward step adds nothing and counting
 * continues from the new reading, so setting the clock back neither rewinds nor pauses the trial.
 */
export function advanceTrial(trial: Trial, clockTime: number): Trial {
  const stepMs = Math.max(0, clockTime - trial.lastClockTime);
  const sinceStartMs = clockTime - trial.startedAt;
  // A clock that was reset (to 1970, say) and is then corrected steps forward by years that did not pass.
  const isClockCorrection = stepMs > TRIAL_DURATION_MS && sinceStartMs >= trial.elapsedMs;
  const elapsedMs = isClockCorrection ? sinceStartMs : trial.elapsedMs + stepMs;
  return { ...trial, elapsedMs, lastClockTime: clockTime };
}

/** A started day counts as a whole day, so 0 means that the trial has ended. */
export function getTrialDaysLeft(trial: Trial): number {
  return Math.max(0, Math.ceil((TRIAL_DURATION_MS - trial.elapsedMs) / DAY_MS));
}
