import type { BrowserContext } from '@playwright/test';

// The browser logs each refused or aborted request, which many tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Adds uncaught errors, console errors and the real server's 5xx responses to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
  context.on('response', async (response) => {
    // A response that a test fulfilled itself has no server address.
    if (response.status() >= 500 && (await response.serverAddr().catch(() => null))) {
      errors.push(
        `${response.status()} from ${response.url()}; see .data/e2e/server-${process.env.TEST_PARALLEL_INDEX}.log`,
      );
    }
  });
}
