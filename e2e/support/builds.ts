import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '@longbed/stack';
import { execa } from 'execa';

export type Build = { workspace: string; sources: string[]; command: string[]; outputDirectory: string };

export const PREVIEW_BUILD: Build = {
  workspace: 'dev/preview',
  sources: ['dev/preview', 'apps/mobile/src'],
  command: ['expo', 'export', '--platform', 'web', '--no-minify'],
  outputDirectory: path.join(ROOT_DIRECTORY, 'dev/preview/dist'),
};

export const CONSOLE_BUILD: Build = {
  workspace: 'apps/console',
  sources: ['apps/console'],
  command: ['vite', 'build'],
  outputDirectory: path.join(ROOT_DIRECTORY, 'apps/console/dist'),
};

async function hashSources(sources: string[]): Promise<string> {
  const pathspecs = [...sources, 'packages', 'package-lock.json', ':!*.test.*'];
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...pathspecs];
  const { stdout: files } = await execa('git', gitArguments, { cwd: ROOT_DIRECTORY, lines: true });
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    // Git also lists a tracked file that has been deleted.
    hash.update(file).update(await readFile(path.join(ROOT_DIRECTORY, file)).catch(() => ''));
  }
  return hash.digest('hex');
}

/** Builds unless the output is from the same sources. */
export async function ensureBuild({ workspace, sources, command, outputDirectory }: Build): Promise<void> {
  const hashPath = path.join(outputDirectory, '.source-hash');
  const sourceHash = await hashSources(sources);
  if ((await readFile(hashPath, 'utf8').catch(() => null)) === sourceHash) return;

  await execa('npx', command, { cwd: path.join(ROOT_DIRECTORY, workspace), env: EXPO_ENVIRONMENT });
  await writeFile(hashPath, sourceHash);
}
