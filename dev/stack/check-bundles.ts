// Exports the iOS and Android bundles, checks what they hold, and prints their sizes.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from './paths';
import { EXPO_ENVIRONMENT } from './services';

type PlatformMetadata = { bundle: string; assets: { path: string; ext: string }[] };

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const REQUIRED_SOURCE = '/apps/mobile/src/native/index.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|packages\/web-map|apps\/mobile\/src\/testing)\/|^\/(apps|packages)\/.*\.test\.|node_modules\/(maplibre-gl|react-native-web)\//;

async function readOutputJson<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Value;
}

async function formatTotalSize(files: string[]): Promise<string> {
  const stats = await Promise.all(files.map((file) => stat(path.join(OUTPUT_DIRECTORY, file))));
  return `${(stats.reduce((total, { size }) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

async function checkPlatform(platform: string, { bundle, assets }: PlatformMetadata): Promise<void> {
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`The ${platform} source map lacks ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev or test code:\n${forbiddenSources.join('\n')}`);
  }

  const assetSize = await formatTotalSize(assets.map((asset) => asset.path));
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: bundle ${await formatTotalSize([bundle])}, assets ${assetSize} (${fontCount} fonts)`);
}

const runExpo = execa({
  cwd: APP_DIRECTORY,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.longbed.example', CI: '1' },
});
await runExpo('npx', ['expo', 'install', '--check']);
// Expo ships no Hermes compiler for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo('npx', [
  'expo',
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  ...bytecodeArguments,
]);

const { fileMetadata } = await readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>('metadata.json');
for (const [platform, metadata] of Object.entries(fileMetadata)) await checkPlatform(platform, metadata);
