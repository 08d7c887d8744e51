import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { AppContext } from '../lib/context';
import type { HttpContext } from './handlers';

/** The key of a client in rate limits: its IPv4 address, or the /64 that an IPv6 client controls. */
export function getClientNetwork(app: AppContext, http: HttpContext): string {
  const clientIp = proxyAddress(http.env.incoming, app.settings.TRUSTED_PROXIES);
  // A trusted proxy can forward any text, such as "unknown".
  if (!ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${clientIp}/64`).toString();
}
