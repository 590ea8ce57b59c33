import ipaddr from 'ipaddr.js';

// Some proxies forward the client's port too, which differs for every connection.
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** What one client is counted by: an IPv4 address, or the IPv6 /64 that one subscriber is given. */
export function networkOf(ip = '') {
  const bare = ip.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${address.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(':')}::/64`;
}
