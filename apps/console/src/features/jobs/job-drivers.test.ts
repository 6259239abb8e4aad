import { expect, it } from 'vitest';

import { findLateDriver, listJobDrivers } from './job-drivers';

const JOB = {
  timeline: [
    { action: 'book', actor: { id: 'maya' } },
    { action: 'accept', actor: { id: 'walt' } },
    { action: 'replace_driver', actor: { id: 'olive' } },
    { action: 'accept', actor: { id: 'dana' } },
    { action: 'late_step', actor: { id: 'walt' } },
  ],
};

it('lists the drivers of a job latest first', () => {
  expect(listJobDrivers(JOB)).toEqual([{ id: 'dana' }, { id: 'walt' }]);
});

it('finds the replaced driver who sent a late step', () => {
  expect(findLateDriver(JOB)).toEqual({ id: 'walt' });
});
