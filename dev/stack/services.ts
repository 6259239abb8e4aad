import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { execa } from 'execa';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string>;

export type Service = { name: string; command: string; cwd: string; env: Environment };

export type ServerPorts = { api: number; smtp: number; inbox: number };

export const LOOPBACK_HOST = '127.0.0.1';

export const EXPO_ENVIRONMENT: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** A problem with the user's setup. Its message says what to do, so it needs no stack trace. */
export class SetupError extends Error {}

/** Runs a module of the server, which prints its own progress and errors. */
export async function runPython(moduleArguments: string[], env: Environment): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new SetupError('The Python environment server/.venv is missing. Create it with: npm run setup:server');
  }
  const options = { cwd: SERVER_DIRECTORY, env, stdio: 'inherit', reject: false } as const;
  const { failed } = await execa(PYTHON_PATH, ['-m', ...moduleArguments], options);
  if (failed) throw new SetupError(`"python -m ${moduleArguments.join(' ')}" failed for the reason above.`);
}

export function buildPythonService(name: string, moduleArguments: string, env: Environment): Service {
  return { name, command: `exec .venv/bin/python -m ${moduleArguments}`, cwd: SERVER_DIRECTORY, env };
}

/** The API, the worker, beat and the SMTP inbox. Only the API listens on `apiHost`. */
export function buildServerServices(apiHost: string, ports: ServerPorts, env: Environment): Service[] {
  const inboxArguments = `--ip ${LOOPBACK_HOST} --smtp ${ports.smtp} --web-ip ${LOOPBACK_HOST} --web ${ports.inbox}`;
  // Longer than a client keeps an idle connection, so that none is reused just as the server closes it.
  const apiArguments = '--log-level warning --timeout-keep-alive 75';
  const workerArguments = '--concurrency 2 --without-mingle --without-gossip --without-heartbeat';
  return [
    buildPythonService('api', `uvicorn dev.api:app --host ${apiHost} --port ${ports.api} ${apiArguments}`, env),
    buildPythonService('worker', `celery --quiet --app dev.worker worker ${workerArguments}`, env),
    buildPythonService('beat', 'celery --quiet --app dev.worker beat', env),
    { name: 'inbox', command: `exec node_modules/.bin/maildev ${inboxArguments} --silent`, cwd: ROOT_DIRECTORY, env },
  ];
}

/** Resolves once `url` answers, with any status. */
export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.body?.cancel();
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not answer within ${STARTUP_TIMEOUT_MS / 1000} s.`);
}
