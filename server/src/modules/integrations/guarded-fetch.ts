import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Agent, buildConnector, fetch as undiciFetch, type RequestInit } from 'undici';
import type { AppContext } from '../../lib/context';
import { IntegrationError } from './errors';

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');
const TLS_ERROR_CODE = /CERT|SSL|TLS|SIGNATURE/;

export interface RequestLimits {
  /** For all requests of one operation together. */
  timeoutMs: number;
  /** For each response, after decompression. */
  maxResponseBytes: number;
}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_UNICAST_IPV6))
  );
}

/** Checks the addresses that the socket will use, so that a second DNS answer cannot differ. */
const lookUpPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error, []);
    const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
    if (!addresses.every(isPublicAddress)) {
      return callback(new IntegrationError('private_address'), []);
    }
    callback(null, result, family);
  });
};

/** Runs for every connection, and so for every redirect. */
function createGuardedConnector(privateHosts: string[]): buildConnector.connector {
  const allowedHosts = privateHosts.map((host) => host.toLowerCase().replace(/^\[|\]$/g, ''));
  const connectToAnyAddress = buildConnector({});
  const connectToPublicAddress = buildConnector({ lookup: lookUpPublicAddress });
  return (options, callback) => {
    const { hostname } = options;
    if (allowedHosts.includes(hostname)) return connectToAnyAddress(options, callback);
    // A socket makes no lookup for an IP address.
    if (isIP(hostname) && !isPublicAddress(hostname)) {
      return callback(new IntegrationError('private_address'), null);
    }
    return connectToPublicAddress(options, callback);
  };
}

function convertNetworkError(error: unknown): IntegrationError {
  if (error instanceof IntegrationError) return error;
  if (error instanceof Error && error.cause) return convertNetworkError(error.cause);
  const isTlsError =
    error instanceof Error && 'code' in error && TLS_ERROR_CODE.test(String(error.code));
  return new IntegrationError(isTlsError ? 'tls_failed' : 'unreachable');
}

async function* limitBody(body: AsyncIterable<Uint8Array>, maxBytes: number) {
  let byteCount = 0;
  try {
    for await (const chunk of body) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw new IntegrationError('too_large');
      yield chunk;
    }
  } catch (error) {
    throw convertNetworkError(error);
  }
}

/**
 * Gives `operation` a `fetch` that keeps to `limits`, reaches a private address only for a host in
 * `INTEGRATION_PRIVATE_HOSTS`, and fails only with an `IntegrationError`.
 */
export async function runWithGuardedFetch<Result>(
  app: AppContext,
  limits: RequestLimits,
  operation: (guardedFetch: typeof fetch, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const dispatcher = new Agent({
    connect: createGuardedConnector(app.settings.INTEGRATION_PRIVATE_HOSTS),
  });
  const signal = AbortSignal.timeout(limits.timeoutMs);

  const guardedFetch: typeof fetch = async (url, init) => {
    const response = await undiciFetch(String(url), {
      ...(init as RequestInit),
      dispatcher,
      signal,
    }).catch((error: unknown) => {
      throw convertNetworkError(error);
    });
    const body =
      response.body && ReadableStream.from(limitBody(response.body, limits.maxResponseBytes));
    return new Response(body, { status: response.status, headers: [...response.headers] });
  };

  try {
    return await operation(guardedFetch, signal);
  } catch (error) {
    throw signal.aborted ? new IntegrationError('timeout') : error;
  } finally {
    await dispatcher.destroy();
  }
}
