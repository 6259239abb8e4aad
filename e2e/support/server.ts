import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import path from 'node:path';

import { buildServerServices, LOOPBACK_HOST, runPython, waitForUrl, type Environment } from '@longbed/stack';
import concurrently from 'concurrently';
import getPort from 'get-port';

import { CONSOLE_BUILD } from './builds';
import { buildDataEnvironment, DATA_DIRECTORY, deleteData } from './database';

export type TestServer = { apiUrl: string; stop: () => Promise<void> };

/** Starts an API, a worker, beat and an inbox on a copy of `template`. Stopping them also deletes the copy. */
export async function startServer(template: Environment, index: number): Promise<TestServer> {
  const dataEnvironment = buildDataEnvironment(`longbed_e2e_${randomBytes(4).toString('hex')}`);
  await runPython(['dev.copy_database'], { ...dataEnvironment, TEMPLATE_DATABASE_URL: template.DATABASE_URL });

  const ports = { api: await getPort(), smtp: await getPort(), inbox: await getPort() };
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const inboxUrl = `http://${LOOPBACK_HOST}:${ports.inbox}`;
  const services = buildServerServices(LOOPBACK_HOST, ports, {
    ...dataEnvironment,
    MAP_DIRECTORY: template.MAP_DIRECTORY,
    DATABASE_POOL_SIZE: '3',
    CONSOLE_DIRECTORY: CONSOLE_BUILD.outputDirectory,
    PUBLIC_URL: apiUrl,
    SMTP_PORT: String(ports.smtp),
  });
  const logPath = path.join(DATA_DIRECTORY, `server-${index}.log`);
  const { commands, result } = concurrently(services, {
    killOthersOn: ['success', 'failure'],
    killSignal: 'SIGKILL',
    outputStream: createWriteStream(logPath),
  });
  const exit = result.catch(() => {});

  async function stop() {
    commands.forEach((command) => command.kill('SIGKILL'));
    await exit;
    await deleteData(dataEnvironment);
  }

  try {
    await Promise.race([
      Promise.all([waitForUrl(apiUrl), waitForUrl(inboxUrl)]),
      exit.then(() => Promise.reject(new Error(`A server process exited; see ${logPath}`))),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, stop };
}
