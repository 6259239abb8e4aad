import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runPython, type Environment } from '@longbed/stack';

import { updateIfStale } from './source-hash';

export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/e2e');

const TEMPLATE_SOURCES = [
  'server/migrations',
  'server/dev/accounts.py',
  'server/longbed/domains/map_import',
  'server/longbed/domains/places',
];

/** Names a database on the cluster of DATABASE_URL, a Redis namespace and a directory. None is the dev stack's. */
export function buildDataEnvironment(name: string): Environment {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = name;
  const dataDirectory = path.join(DATA_DIRECTORY, name);
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_NAMESPACE: name,
    DATA_DIRECTORY: dataDirectory,
    PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
    MAP_DIRECTORY: path.join(dataDirectory, 'maps'),
  };
}

export async function deleteData(env: Environment) {
  await runPython(['dev', 'drop'], env);
  await rm(env.DATA_DIRECTORY, { recursive: true, force: true });
}

/** Prepares a database that is kept between runs, one for each checkout and map, so that the map is imported once. */
export async function prepareTemplate(): Promise<Environment> {
  const key = createHash('sha256').update(`${ROOT_DIRECTORY} ${process.env.METRO_EXTRACT}`).digest('hex');
  const env = buildDataEnvironment(`longbed_e2e_template_${key.slice(0, 8)}`);
  await updateIfStale(env.DATA_DIRECTORY, TEMPLATE_SOURCES, () => deleteData(env));
  await runPython(['dev', 'prepare', '--no-activity'], env);
  return env;
}
