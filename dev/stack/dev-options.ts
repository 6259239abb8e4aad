import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { LOOPBACK_HOST, SetupError } from './services';

const DEFAULT_PORTS = { api: 8000, preview: 8080, metro: 8081, console: 5173, smtp: 1025, inbox: 1080 };

type DevPorts = typeof DEFAULT_PORTS;

export type DevOptions = {
  isServingLan: boolean;
  /** The address at which clients reach the API and Metro. */
  publicHost: string;
  ports: DevPorts;
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS ?? addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  if (!address) throw new SetupError('This computer has no LAN address. Connect to a network, or set LAN_ADDRESS.');
  return address;
}

async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const variable = `${name.toUpperCase()}_PORT`;
  const port = Number(process.env[variable] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new SetupError(`${variable}=${process.env[variable]} is not a port from 1024 to 65535.`);
  }
  if ((await getPort({ port, host: LOOPBACK_HOST })) !== port) {
    throw new SetupError(`Port ${port} (${name}) is in use. Stop what is using it, or set ${variable} to a free port.`);
  }
  return port;
}

export async function readDevOptions(): Promise<DevOptions> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const ports = { ...DEFAULT_PORTS };
  for (const name of Object.keys(ports) as (keyof DevPorts)[]) ports[name] = await readFreePort(name, ports[name]);
  return { isServingLan: values.lan, publicHost: values.lan ? findLanAddress() : LOOPBACK_HOST, ports };
}
