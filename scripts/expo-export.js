import path from 'node:path';
import { QUIET_EXPO, ROOT, run } from './run.js';

/** `expo export` for one platform, into `output`. `apiUrl` is compiled into the bundle. */
export function expoExport(platform, output, { apiUrl = '', project = 'frontend', env } = {}) {
  const args = ['expo', 'export', '--platform', platform, '--output-dir', output];
  // Hermes's compiler is not built for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  run('npx', args, {
    cwd: path.join(ROOT, project),
    // frontend/.env.production holds the phone release's settings, which are not this build's.
    env: { ...QUIET_EXPO, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl, ...env },
  });
}
