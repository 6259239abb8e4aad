import { formatIdentifier, identifierSchema } from './identifier';

it.each([
  '(202) 555-0142',
  '202.555.0142',
  '+1 202 555 0142',
  '1-202-555-0142',
  '\u202A202‑555‑0142\u202C',
  ' Sam@Example.com ',
])('accepts %j', (text) => {
  expect(identifierSchema.safeParse(text).success).toBe(true);
});

it.each(['', '555-0142', '+44 20 7946 0958', 'sam@example', 'sam rivera@example.com'])('refuses %j', (text) => {
  expect(identifierSchema.safeParse(text).success).toBe(false);
});

it.each([
  ['+12025550142', '(202) 555-0142'],
  ['2025550142@example.com', '2025550142@example.com'],
])('formats %s as %s', (identifier, expected) => {
  expect(formatIdentifier(identifier)).toBe(expected);
});
