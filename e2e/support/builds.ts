import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '@longbed/stack';
import { execa } from 'execa';

import { updateIfStale } from './source-hash';

export type Build = { workspace: string; sources: string[]; command: string[]; outputDirectory: string };

export const PREVIEW_BUILD: Build = {
  workspace: 'dev/preview',
  sources: ['dev/preview', 'apps/mobile/src', ':!apps/mobile/src/testing'],
  command: ['expo', 'export', '--platform', 'web', '--no-minify'],
  outputDirectory: path.join(ROOT_DIRECTORY, 'dev/preview/dist'),
};

export const CONSOLE_BUILD: Build = {
  workspace: 'apps/console',
  sources: ['apps/console'],
  command: ['vite', 'build'],
  outputDirectory: path.join(ROOT_DIRECTORY, 'apps/console/dist'),
};

export function ensureBuild({ workspace, sources, command, outputDirectory }: Build): Promise<void> {
  return updateIfStale(outputDirectory, [...sources, 'packages', 'package-lock.json'], () =>
    execa('npx', command, { cwd: path.join(ROOT_DIRECTORY, workspace), env: EXPO_ENVIRONMENT }),
  );
}
