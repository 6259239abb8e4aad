import { expect, it } from 'vitest';

import {
  formatElapsed,
  formatIdentifier,
  formatInTimezone,
  formatReference,
  formatTimezone,
  getPersonName,
} from './format';

it('formats the first eight digits of an id as its reference', () => {
  expect(formatReference('7f3a92c1-0000-4000-8000-000000000000')).toBe('7F3A-92C1');
});

it.each([
  ['2027-01-13T15:00:05Z', '1 min'],
  ['2027-01-13T06:55:00-05:00', '3 h 5 min'],
  ['2027-01-11T03:00:00Z', '2 days'],
])('formats the time since %s as %s', (timestamp, expectedText) => {
  expect(formatElapsed(timestamp, Date.parse('2027-01-13T15:00:00Z'))).toBe(expectedText);
});

it.each([
  ['2027-01-14T04:30:00Z', 'Jan 13, 11:30 PM'],
  ['2027-07-14T04:30:00Z', 'Jul 14, 12:30 AM'],
])('formats %s in the area’s timezone as %s', (timestamp, expectedText) => {
  expect(formatInTimezone(timestamp, 'America/New_York').replaceAll(/\s/g, ' ')).toBe(expectedText);
});

it('names a timezone without its daylight saving state', () => {
  expect(formatTimezone('America/New_York')).toBe('Eastern Time');
});

it.each(['driver_pay', 'driverPay'])('formats the identifier %s as words', (identifier) => {
  expect(formatIdentifier(identifier)).toBe('Driver pay');
});

it('names an account without a name by its email', () => {
  expect(getPersonName({ displayName: '', email: 'new@example.com' })).toBe('new@example.com');
});

it('names an account without a name or an identifier as deleted', () => {
  expect(getPersonName({ displayName: '', email: null, phone: null })).toBe('Deleted account');
});
