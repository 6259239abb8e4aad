import { expect, it } from 'vitest';

import { formatStopDetails, getInitials } from './text';

it.each([
  [' sam  de la rivera ', 'SR'],
  ['Dana', 'D'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [{ unit: 'Apt 3C', floor: 3, hasElevator: true }, 'Apt 3C, 3rd floor, elevator'],
  [{ unit: '3C', floor: 1 }, 'Unit 3C, ground floor'],
  [{ floor: 0 }, 'basement'],
  [{ unit: null, floor: null, hasElevator: false }, ''],
])('describes %j as %j', (stop, expected) => {
  expect(formatStopDetails(stop)).toBe(expected);
});
