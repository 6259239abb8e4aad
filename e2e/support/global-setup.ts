import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  buildServerServices,
  LOOPBACK_HOST,
  resolveMetroVariables,
  ROOT_DIRECTORY,
  runDevCommand,
  waitForUrl,
  type Environment,
} from '@longbed/stack';
import concurrently from 'concurrently';
import getPort from 'get-port';

import { CONSOLE_BUILD } from './builds';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/e2e');
const LOG_PATH = path.join(DATA_DIRECTORY, 'server.log');

/** Names a database, a Redis namespace and a directory that belong to this run alone. */
function buildRunEnvironment(apiUrl: string, smtpPort: number): Environment {
  const runName = `longbed_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = runName;
  return {
    ...resolveMetroVariables(),
    DATABASE_URL: databaseUrl.href,
    DATABASE_POOL_SIZE: '3',
    REDIS_NAMESPACE: runName,
    DATA_DIRECTORY: path.join(DATA_DIRECTORY, runName),
    CONSOLE_DIRECTORY: CONSOLE_BUILD.outputDirectory,
    PUBLIC_URL: apiUrl,
    SMTP_PORT: String(smtpPort),
  };
}

/** Starts the server for the whole run, and returns the function that stops it and deletes its data. */
export default async function startServer() {
  const ports = { api: await getPort(), smtp: await getPort(), inbox: await getPort() };
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const inboxUrl = `http://${LOOPBACK_HOST}:${ports.inbox}`;
  const env = buildRunEnvironment(apiUrl, ports.smtp);
  Object.assign(process.env, resolveMetroVariables(), { E2E_API_URL: apiUrl, E2E_INBOX_URL: inboxUrl });
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await mkdir(CONSOLE_BUILD.outputDirectory, { recursive: true });

  let stopServices = async () => {};
  async function stopServer() {
    await stopServices();
    await runDevCommand(['drop'], env);
    await rm(env.DATA_DIRECTORY, { recursive: true, force: true });
  }

  try {
    await runDevCommand(['prepare', '--no-activity'], env);
    const { commands, result } = concurrently(buildServerServices(LOOPBACK_HOST, ports, env), {
      killOthersOn: ['success', 'failure'],
      killSignal: 'SIGKILL',
      outputStream: createWriteStream(LOG_PATH),
    });
    const exit = result.catch(() => {});
    stopServices = async () => {
      commands.forEach((command) => command.kill('SIGKILL'));
      await exit;
    };
    await Promise.race([
      Promise.all([waitForUrl(apiUrl), waitForUrl(inboxUrl)]),
      exit.then(() => Promise.reject(new Error(`A server process exited; see ${LOG_PATH}`))),
    ]);
  } catch (error) {
    await stopServer().catch(() => {});
    throw error;
  }
  return stopServer;
}
