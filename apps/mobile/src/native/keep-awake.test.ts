import { mockKeepAwakeModule } from '@/testing/keep-awake-module';

import { keepAwake } from './keep-awake';

jest.mock('expo-keep-awake');

it('keeps the screen on when the tag of a destroyed activity is still registered', async () => {
  const state = mockKeepAwakeModule();
  state.tags.add('active-job');

  await keepAwake.activate();

  expect(state.isScreenKeptOn).toBe(true);
});

it('releases the lock when deactivate follows a pending activate', async () => {
  const state = mockKeepAwakeModule();

  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);

  expect(state.isScreenKeptOn).toBe(false);
});
