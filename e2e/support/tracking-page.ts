import { test as baseTest } from './fixtures';

// `page` is a phone browser without an account. It depends on consoleUrl, which builds the page.
export const test = baseTest.extend({
  page: async ({ openContext, consoleUrl: _consoleUrl }, use) => {
    await use(await (await openContext({ viewport: { width: 390, height: 844 } })).newPage());
  },
});
