import { test as baseTest } from './fixtures';

// `page` is a phone browser without an account.
export const test = baseTest.extend({
  page: async ({ openContext }, use) => {
    await use(await (await openContext({ viewport: { width: 390, height: 844 } })).newPage());
  },
});
