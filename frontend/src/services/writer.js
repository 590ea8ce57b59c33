// The one path for every write. It gets a key, which is saved before it is sent. If no answer
// comes, `settle` asks the server whether that key was stored, and nothing is ever sent again.
import { DAY, IDEMPOTENCY_KEY_LIFETIME } from '@hov-declare/core/limits';
import strings from '../i18n/strings';
import { api } from './api';
import { bugFound, ExpectedError, nullIfExpected } from './errors';
import { serverNow } from './serverClock';
import { toast } from './toast';
import { WRITE_KINDS } from './writeKinds';

// The server would say of a key that it has forgotten that it was never stored.
const SETTLED_WITHIN = IDEMPOTENCY_KEY_LIFETIME - DAY;

const newKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/**
 * A write's `stage` is 'sent', then 'lost' if no answer comes. If its form has closed by the time
 * that the outcome is known, it becomes 'stored' or 'failed', with a `message`, until dismissed.
 */
export function createWriter(stores, sync, cache) {
  const edit = (change) => stores.writes.setState(({ writes }) => ({ writes: change(writes) }));
  const dismiss = ({ key }) => edit((writes) => writes.filter((write) => write.key !== key));
  const advance = ({ key }, changes) =>
    edit((writes) => writes.map((write) => (write.key === key ? { ...write, ...changes } : write)));

  async function askOutcome({ key, kind }) {
    const { data, serverTime } = await api.settle(key);
    if (!data.applied) return { error: new ExpectedError(strings.writes.notStored) };
    const { record } = WRITE_KINDS[kind];
    if (!record) return { serverTime };
    const written = await api.written(key);
    return { record: written.data[record], serverTime: written.serverTime };
  }

  // Home is read again and again while a write is lost, and each read is a cue to ask once more.
  async function settle(write) {
    for (;;) {
      const outcome = await askOutcome(write).catch((error) =>
        error.status === 401 ? { error } : nullIfExpected(error),
      );
      if (outcome) return outcome;
      await sync.readFinished.next();
    }
  }

  async function outcomeOf(write, request) {
    try {
      const { data, serverTime } = await api.write(write.key, request);
      return { record: data, serverTime };
    } catch (error) {
      if (!error.unanswered) return nullIfExpected(error) ?? { error };
      advance(write, { stage: 'lost' });
      sync.refreshAfterWrite({ wasAnswered: false });
      return settle(write);
    }
  }

  function finish(write, { error, record, serverTime }, isWatched) {
    const kind = WRITE_KINDS[write.kind];
    if (!error) kind.show?.({ stores, sync, record, serverTime, about: write.about });
    const { corridor } = stores.program.getState();
    const message = error
      ? `${kind.failed(write.about)} ${error.message}`
      : kind.stored(record, write.about, { corridor, now: serverNow() });
    if (isWatched) dismiss(write);
    else advance(write, { stage: error ? 'failed' : 'stored', message });
    if (isWatched && !error) toast(message);
    sync.refreshAfterWrite({ wasAnswered: true });
  }

  // What was unanswered when the app last closed.
  for (const write of stores.writes.getState().writes) {
    if (serverNow() - write.sentAt > SETTLED_WITHIN) dismiss(write);
    else {
      settle(write)
        .then((outcome) => finish(write, outcome, false))
        .catch(bugFound.emit);
    }
  }

  return {
    dismiss,

    /**
     * Makes a write of one of the `WRITE_KINDS`. Resolves to the stored record, or rejects with
     * why nothing was stored, however long it takes to find out. `isWatched()` says whether its
     * form is still there to show a failure.
     */
    async send(kind, input, isWatched) {
      const { about = {}, ...request } = WRITE_KINDS[kind].request(input);
      const write = { key: newKey(), kind, about, sentAt: serverNow(), stage: 'sent' };
      // An earlier outcome that is still on show would read as this one's.
      edit((writes) => [...writes.filter(({ message }) => !message), write]);
      await cache.saved();
      const outcome = await outcomeOf(write, request);
      finish(write, outcome, isWatched());
      if (outcome.error) throw outcome.error;
      return outcome.record;
    },
  };
}
