import * as KeepAwake from 'expo-keep-awake';

/** Makes the mocked expo-keep-awake behave as on Android: only the first tag sets the window's flag. */
export function mockKeepAwakeModule() {
  const state = { tags: new Set<string | undefined>(), isScreenKeptOn: false };
  jest.mocked(KeepAwake.activateKeepAwakeAsync).mockImplementation(async (tag) => {
    if (state.tags.size === 0) state.isScreenKeptOn = true;
    state.tags.add(tag);
  });
  jest.mocked(KeepAwake.deactivateKeepAwake).mockImplementation(async (tag) => {
    if (state.tags.delete(tag) && state.tags.size === 0) state.isScreenKeptOn = false;
  });
  return state;
}
