import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The URLs at which this computer's browser and other devices reach a listener on `host`. */
export function resolveUrls(host: string, port: number) {
  const formatUrl = (address: string) =>
    `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
  if (!WILDCARD_HOSTS.includes(host)) {
    return { localUrl: formatUrl(host), publicUrl: formatUrl(host) };
  }
  return {
    localUrl: formatUrl('127.0.0.1'),
    publicUrl: formatUrl(findLanAddress() ?? '127.0.0.1'),
  };
}
