// The demo API and Expo's development server, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { QUIET_EXPO, ROOT, run } from './run.js';

const host =
  process.env.PHONE_HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error(
    "No network found. Join the phone's Wi-Fi, or set PHONE_HOST to this computer's address.",
  );
  process.exit(1);
}
const port = process.env.PORT ?? '3000';

console.log(`The demo and its public logins are open to everyone on the network of ${host}.`);
const server = spawn(process.execPath, ['backend/bin/hov-declare.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    ...process.env,
    DEMO: '1',
    DEMO_ON_NETWORK: '1',
    HOST: host,
    PORT: port,
    DATABASE_URL: '',
  },
});
process.on('exit', () => server.kill());

run('npx', ['expo', 'start'], {
  cwd: path.join(ROOT, 'frontend'),
  env: {
    ...QUIET_EXPO,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`,
  },
});
process.exit();
