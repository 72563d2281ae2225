import { emailSchema, phoneSchema } from './contactSchemas';

test.each(['', ' priya@example.com ', "o'brien+ac@mail.example.co.uk", 'émile@kälte.example'])(
  'accepts the e-mail address "%s"',
  (text) => expect(emailSchema.parse(text)).toBe(text.trim()),
);

test.each(['priya', 'priya@example', 'priya@example..com', 'a b@example.com', 'a@example.com,b@example.com'])(
  'rejects the e-mail address "%s"',
  (text) => expect(emailSchema.safeParse(text).success).toBe(false),
);

test.each(['', '07700 900412', '+44 (0)113 496 0142', '(555) 010-0199'])(
  'accepts the phone number "%s"',
  (text) => expect(phoneSchema.parse(text)).toBe(text),
);

test.each(['ask Priya', '0113 496 0142 ext 12', '+'])('rejects the phone number "%s"', (text) =>
  expect(phoneSchema.safeParse(text).success).toBe(false),
);

test('removes the direction marks around a pasted phone number', () => {
  expect(phoneSchema.parse('\u202a07700 900412\u202c')).toBe('07700 900412');
});
