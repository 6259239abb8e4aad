import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@longbed/stack';
import { execa } from 'execa';

async function hashSources(sources: string[]): Promise<string> {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...sources, ':!*.test.*'];
  const { stdout: files } = await execa('git', gitArguments, { cwd: ROOT_DIRECTORY, lines: true });
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    // Git also lists a tracked file that has been deleted.
    hash.update(file).update(await readFile(path.join(ROOT_DIRECTORY, file)).catch(() => ''));
  }
  return hash.digest('hex');
}

/** Runs `update` unless `outputDirectory` was last updated from the same `sources`, which are Git pathspecs. */
export async function updateIfStale(outputDirectory: string, sources: string[], update: () => Promise<unknown>) {
  const hashPath = path.join(outputDirectory, '.source-hash');
  const sourceHash = await hashSources(sources);
  if ((await readFile(hashPath, 'utf8').catch(() => null)) === sourceHash) return;

  await update();
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(hashPath, sourceHash);
}
