import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Returns the METRO_* variables as absolute paths, since the server runs in another directory than the user's shell. */
export function resolveMetroVariables(): Record<string, string> {
  const shellDirectory = process.env.INIT_CWD ?? process.cwd();
  return Object.fromEntries(
    ['METRO_EXTRACT', 'METRO_BOUNDARY', 'METRO_CHECKER'].flatMap((name) => {
      const value = process.env[name];
      return value ? [[name, path.resolve(shellDirectory, value)]] : [];
    }),
  );
}
