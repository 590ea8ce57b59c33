import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
/** Expo's tools call home unless they are told not to. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Ends the script with a message for its user. */
export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command in the open, and exits with it if it fails. */
export function run(command, args, { env, cwd = ROOT } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
