import path from 'node:path';

import concurrently from 'concurrently';

import { readDevOptions, type DevOptions } from './dev-options';
import { ROOT_DIRECTORY } from './paths';
import {
  buildPythonService,
  buildServerServices,
  EXPO_ENVIRONMENT,
  LOOPBACK_HOST,
  runPython,
  SetupError,
  waitForUrl,
  type Environment,
  type Service,
} from './services';

const KILL_TIMEOUT_MS = 10_000;

type Urls = ReturnType<typeof buildUrls>;

function buildUrls({ publicHost, ports }: DevOptions) {
  return {
    api: `http://${publicHost}:${ports.api}`,
    metro: `http://${publicHost}:${ports.metro}`,
    preview: `http://${LOOPBACK_HOST}:${ports.preview}`,
    console: `http://${LOOPBACK_HOST}:${ports.console}/console`,
    inbox: `http://${LOOPBACK_HOST}:${ports.inbox}`,
  };
}

function buildClientServices({ isServingLan, publicHost, ports }: DevOptions, urls: Urls): Service[] {
  const buildService = (name: string, directory: string, command: string, env: Environment): Service => ({
    name,
    command: `exec ../../node_modules/.bin/${command}`,
    cwd: path.join(ROOT_DIRECTORY, directory),
    env,
  });
  // Expo listens on "localhost", which Node otherwise may resolve to ::1 alone.
  const expoEnvironment = {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: urls.api,
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  };
  const metroHost = isServingLan ? 'lan' : 'localhost';
  return [
    buildService('preview', 'dev/preview', `expo start --host localhost --port ${ports.preview}`, expoEnvironment),
    buildService('metro', 'apps/mobile', `expo start --dev-client --host ${metroHost} --port ${ports.metro}`, {
      ...expoEnvironment,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    }),
    buildService(
      'console',
      'apps/console',
      `vite --host ${LOOPBACK_HOST} --port ${ports.console} --strictPort --logLevel warn`,
      {
        VITE_API_URL: urls.api,
      },
    ),
  ];
}

/** Metro bundles on the first request, and the page would stay blank for that long. */
async function bundlePreview(previewUrl: string): Promise<void> {
  console.log('Bundling the preview, which takes a minute the first time.');
  const page = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!bundlePath) throw new Error(`The page at ${previewUrl} names no script`);
  await (await fetch(previewUrl + bundlePath)).arrayBuffer();
}

async function printSummaryWhenReady(urls: Urls, { isServingLan }: DevOptions): Promise<void> {
  await Promise.all([urls.api, urls.preview, urls.console, urls.inbox, `${urls.metro}/status`].map(waitForUrl));
  await bundlePreview(urls.preview);
  const response = await fetch(`${urls.api}/dev/logins`);
  const { items: logins } = (await response.json()) as { items: { role: string; email: string }[] };
  const phoneHint = isServingLan ? 'anyone on this network can sign in' : 'for a phone: npm run dev -- --lan';
  console.log(`
Longbed is running. Press Ctrl-C to stop it.

  App preview   ${urls.preview}
  Ops console   ${urls.console}/
  Email inbox   ${urls.inbox}
  API           ${urls.api}
  Metro         ${urls.metro} (${phoneHint})

Test logins, whose codes appear in the inbox and beside the preview:

${logins.map(({ role, email }) => `  ${role.padEnd(14)}${email}`).join('\n')}
`);
}

async function runDev(): Promise<void> {
  const options = await readDevOptions();
  const urls = buildUrls(options);
  const env = {
    PUBLIC_URL: urls.api,
    CONSOLE_URL: urls.console,
    SMTP_PORT: String(options.ports.smtp),
  };
  await runPython(['dev', 'prepare'], env);

  const services = [
    ...buildServerServices(options.publicHost, options.ports, env),
    buildPythonService('drivers', 'dev simulate', env),
    ...buildClientServices(options, urls),
  ];
  const { result } = concurrently(services, {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    padPrefix: true,
    prefixColors: 'auto',
  });
  printSummaryWhenReady(urls, options).catch(console.error);
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

await runDev().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `\n${error.message}` : error);
  process.exit(1);
});
