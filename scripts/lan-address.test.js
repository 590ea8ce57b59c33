import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lanAddress } from './lan-address.js';

const interfaces = (addresses) => ({
  lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
  ...Object.fromEntries(
    Object.entries(addresses).map(([name, address]) => [
      name,
      [
        { family: 'IPv6', internal: false, address: 'fe80::1' },
        { family: 'IPv4', internal: false, address },
      ],
    ]),
  ),
});

test('the Wi-Fi is chosen over containers, VPNs and a port with no network', () => {
  for (const [name, others] of Object.entries({
    wlp2s0: { docker0: '172.17.0.1', 'br-5f1c': '172.18.0.1', tailscale0: '100.64.0.7' },
    en0: { utun4: '10.8.0.2', bridge100: '192.168.64.1', en5: '169.254.3.9' },
    'Wi-Fi': { 'vEthernet (WSL)': '172.28.0.1', 'OpenVPN TAP-Windows6': '10.8.0.2' },
  })) {
    const address = '192.168.1.20';
    assert.deepEqual(lanAddress(interfaces({ ...others, [name]: address })), { name, address });
  }
});

test('with two real networks, or none, the user is shown what there is', () => {
  assert.throws(
    () => lanAddress(interfaces({ eth0: '10.0.0.5', wlan0: '192.168.1.20' })),
    /several networks.*PHONE_HOST.*10\.0\.0\.5 \(eth0\).*192\.168\.1\.20 \(wlan0\)/s,
  );
  assert.throws(
    () => lanAddress(interfaces({ docker0: '172.17.0.1' })),
    /No Wi-Fi.*PHONE_HOST.*docker0/s,
  );
});
