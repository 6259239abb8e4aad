import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { buildServerServices, LOOPBACK_HOST, runPython, waitForUrl } from '@longbed/stack';
import concurrently from 'concurrently';
import getPort from 'get-port';

import { CONSOLE_BUILD } from './builds';
import { buildDataEnvironment, DATA_DIRECTORY, deleteData, prepareTemplate } from './database';

const LOG_PATH = path.join(DATA_DIRECTORY, 'server.log');

/** Starts the server for the whole run, and returns the function that stops it and deletes its data. */
export default async function startServer() {
  const template = await prepareTemplate();
  const dataEnvironment = buildDataEnvironment(`longbed_e2e_${randomBytes(4).toString('hex')}`);
  await runPython(['dev.copy_database'], { ...dataEnvironment, TEMPLATE_DATABASE_URL: template.DATABASE_URL });
  await mkdir(CONSOLE_BUILD.outputDirectory, { recursive: true });

  const ports = { api: await getPort(), smtp: await getPort(), inbox: await getPort() };
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  const inboxUrl = `http://${LOOPBACK_HOST}:${ports.inbox}`;
  process.env.E2E_API_URL = apiUrl;
  const services = buildServerServices(LOOPBACK_HOST, ports, {
    ...dataEnvironment,
    MAP_DIRECTORY: template.MAP_DIRECTORY,
    DATABASE_POOL_SIZE: '3',
    CONSOLE_DIRECTORY: CONSOLE_BUILD.outputDirectory,
    PUBLIC_URL: apiUrl,
    SMTP_PORT: String(ports.smtp),
  });
  const { commands, result } = concurrently(services, {
    killOthersOn: ['success', 'failure'],
    killSignal: 'SIGKILL',
    outputStream: createWriteStream(LOG_PATH),
  });
  const exit = result.catch(() => {});

  async function stopServer() {
    commands.forEach((command) => command.kill('SIGKILL'));
    await exit;
    await deleteData(dataEnvironment);
  }

  try {
    await Promise.race([
      Promise.all([waitForUrl(apiUrl), waitForUrl(inboxUrl)]),
      exit.then(() => Promise.reject(new Error(`A server process exited; see ${LOG_PATH}`))),
    ]);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return stopServer;
}
