// The server holds the truth, so a cache that cannot be read or written is simply done without.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUserStores } from '../stores/userStores';
import { CACHE_FIELDS, CACHE_VERSION, parseCache } from './cacheFormat';
import { currentOffset, restoreOffset } from './serverClock';

const PREFIX = 'hov-declare/user/';
const ignore = () => {};

/** A user's stores, as this phone last saved them. They are empty if nothing whole was saved. */
export async function loadStores(userId) {
  try {
    const saved = parseCache(JSON.parse(await AsyncStorage.getItem(PREFIX + userId)));
    const stores = createUserStores({ ...saved, home: saved.program && saved.home });
    restoreOffset(saved.offset);
    return stores;
  } catch {
    return createUserStores({});
  }
}

/** Saves the stores after each change, until `stop`. `saved()` resolves once they are on disk. */
export function keepCached(userId, stores) {
  let saving;
  let isQueued = false;
  let isStopped = false;

  function save() {
    isQueued = false;
    if (isStopped) return undefined;
    const states = Object.values(stores).map((store) => store.getState());
    const held = Object.assign({ version: CACHE_VERSION, offset: currentOffset() }, ...states);
    const kept = Object.fromEntries(CACHE_FIELDS.map((name) => [name, held[name]]));
    return AsyncStorage.setItem(PREFIX + userId, JSON.stringify(kept)).catch(ignore);
  }

  // Changes that are made together are saved together.
  function queueSave() {
    if (!isQueued) saving = Promise.resolve().then(save);
    isQueued = true;
  }

  for (const store of Object.values(stores)) store.subscribe(queueSave);
  return { saved: () => saving, stop: () => void (isStopped = true) };
}

/** Removes every user's cache and draft, except those of `keptUserId`. */
export const clearCaches = (keptUserId) =>
  AsyncStorage.getAllKeys()
    .then((keys) => keys.filter((key) => key.startsWith(PREFIX) && key !== PREFIX + keptUserId))
    .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
    .catch(ignore);
