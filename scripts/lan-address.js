// Containers, virtual machines and VPNs, by the names that Linux, macOS and Windows give them.
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|vmnet|vbox|lx[cd]|cni|podman|u?tun|tap|ppp|ipsec|wg|zt)|vpn|virtual|vmware|tailscale|wireguard|zerotier/i;

/**
 * This computer's `{ name, address }` on the network that a phone can share, from
 * `os.networkInterfaces()`. Throws, listing what there is, unless just one can be meant.
 */
export function lanAddress(interfaces) {
  const all = Object.entries(interfaces).flatMap(([name, addresses]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .filter(({ address }) => !address.startsWith('169.254.'))
      .map(({ address }) => ({ name, address })),
  );
  const likely = all.filter(({ name }) => !VIRTUAL.test(name));
  if (likely.length === 1) return likely[0];

  const problem =
    likely.length === 0
      ? 'No Wi-Fi or wired network found.'
      : 'This computer has several networks.';
  const found = all.map(({ name, address }) => `\n  ${address} (${name})`).join('');
  throw new Error(`${problem} Set PHONE_HOST to its address on the phone's network.${found}`);
}
