import { z } from 'zod';

/** Blank is valid. The pattern accepts letters of any script, which zod's `email()` does not. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^$|^[^\s@,;<>]+@(?:[^\s@,;<>.]+\.)+[^\s@,;<>.]{2,}$/, 'Enter an address like name@example.com');

/** Blank is valid. Letters are not, because dialling would join an extension to the number. */
export const phoneSchema = z
  .string()
  .trim()
  // A number pasted from a contacts app is wrapped in invisible direction marks.
  .transform((text) => text.replace(/[\u200e\u200f\u202a-\u202e]/g, ''))
  .pipe(z.string().regex(/^$|^(?=.*\d)\(?\+?[\d\s()./\u2010-\u2013-]+$/, 'Enter one number, in digits'));
