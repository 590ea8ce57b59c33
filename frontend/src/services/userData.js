import { keepCached, loadStores } from './localCache';
import { createSync } from './sync';
import { createWriter } from './writer';

/** One user's `stores`, with the `sync` that reads into them and the `writer` that changes them. */
export async function openUserData(userId, user) {
  const stores = await loadStores(userId);
  const cache = keepCached(userId, stores);
  if (user) stores.profile.setState({ user });
  const sync = createSync(stores);
  return { stores, sync, writer: createWriter(stores, sync, cache), close: cache.stop };
}
