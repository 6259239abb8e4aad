import type { FullConfig } from '@playwright/test';

import { CONSOLE_BUILD, ensureBuild, PREVIEW_BUILD } from './builds';
import { prepareTemplate } from './database';
import { startServer, type TestServer } from './server';

/**
 * Builds the apps and starts the servers, and returns the function that stops them.
 * Matching offers a job to any Online driver, so each Playwright worker has a server of its own.
 */
export default async function setUpRun({ workers: workerCount }: FullConfig) {
  const [template] = await Promise.all([prepareTemplate(), ensureBuild(PREVIEW_BUILD), ensureBuild(CONSOLE_BUILD)]);
  const servers: TestServer[] = [];

  async function stopServers() {
    await Promise.all(servers.map((server) => server.stop()));
  }

  try {
    for (let index = 0; index < workerCount; index++) {
      const server = await startServer(template, index);
      servers.push(server);
      process.env[`E2E_API_URL_${index}`] = server.apiUrl;
    }
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
