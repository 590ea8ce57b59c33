import { createDemoClock } from '@hov-declare/core/demo/clock';
import { seedDemo } from '@hov-declare/core/demo/seed';
import { createUseCases } from '@hov-declare/core/useCases/index';
import { v7 as newId } from 'uuid';
import { SettingsError } from './config.js';
import { hasher, newToken } from './secrets.js';
import { openStore } from './store/index.js';
import { withDeadline } from './toll/deadline.js';
import { createTollProgram } from './toll/program.js';

const WRONG_MODE = {
  demo: 'This database holds demo logins, which are public. Serve it with DEMO=1, or use a new one.',
  real: 'This is a real database, and demo data must not land in it. Unset DEMO or DATABASE_URL.',
};

// A database keeps the mode of its first start.
async function requireMode(store, wanted) {
  const mode = await store.settleSetting('mode', wanted);
  if (mode === wanted) return;
  await store.close();
  throw new SettingsError(WRONG_MODE[mode]);
}

/** Opens the database and joins core's use cases to it. */
export async function openService(config, createToll = createTollProgram) {
  const store = await openStore(config.database);
  await requireMode(store, config.demo ? 'demo' : 'real');
  const clock = config.demo ? createDemoClock(store) : { now: Date.now };
  // Ids are ordered by time, so rows sort by age and new ones land together in each index.
  const ports = { store, clock, hasher, newId, newToken };
  const { program, retentionDays } = config;
  const toll = withDeadline(createToll(ports));
  if (config.demo) await clock.restore();
  const useCases = createUseCases({ ...ports, toll, program, retentionDays });
  if (config.demo) await seedDemo(useCases, ports);
  return { store, useCases };
}
