import { getStateFromPath } from '@react-navigation/native';

import { linkingConfig } from './linking';

it.each([
  ['jobs/1', { name: 'Job', params: { jobId: '1' } }],
  ['jobs/1/chat', { name: 'JobChat', params: { jobId: '1' } }],
  ['active-job/1', { name: 'ActiveJob', params: { jobId: '1' } }],
  ['receipts/1', { name: 'Receipt', params: { jobId: '1' } }],
  ['support/1', { name: 'SupportThread', params: { threadId: '1' } }],
  ['bank-details', { name: 'BankDetails' }],
])('opens %s above the drawer', (path, expectedRoute) => {
  expect(getStateFromPath(path, linkingConfig).routes).toMatchObject([{ name: 'Main' }, expectedRoute]);
});
