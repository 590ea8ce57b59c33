// The writes that change Home. Each shows its result at once, through the user's `sync`.
import { isLive } from '@hov-declare/core/declaration';
import { declarationFromWire } from '@hov-declare/core/wire';
import { api } from './api';
import { serverNow } from './serverClock';

const upsert = (list, item) =>
  list.some(({ id }) => id === item.id)
    ? list.map((other) => (other.id === item.id ? item : other))
    : [...list, item];

// ── Vehicles ──

export const saveVehicle = (sync, id, form) =>
  sync.write(id ? api.changeVehicle(id, form) : api.addVehicle(form), (home, vehicle) => ({
    ...home,
    vehicles: upsert(home.vehicles, vehicle),
  }));

export const deleteVehicle = (sync, id) =>
  sync.write(api.deleteVehicle(id), (home) => ({
    ...home,
    vehicles: home.vehicles.filter((vehicle) => vehicle.id !== id),
  }));

// ── Declarations ──

const writeDeclaration = (sync, request) =>
  sync
    .write(request, (home, wire) => ({
      ...home,
      declarations: upsert(home.declarations, declarationFromWire(wire)),
    }))
    .then(declarationFromWire);

// The key names the end that the user saw, so a retry applies once, even after a restart.
export const extendTrip = (sync, { id, endAt }, minutes) =>
  writeDeclaration(
    sync,
    api.changeDeclaration(id, { action: 'extend', minutes }, `extend-${id}-${endAt}-${minutes}`),
  );

export const cancelTrip = (sync, { id }) =>
  writeDeclaration(sync, api.changeDeclaration(id, { action: 'cancel' }, `cancel-${id}`));

/** Sends the form. Its key is saved with the draft, so the same request again applies once. */
export async function declareTrip(sync, form, request) {
  const body = JSON.stringify(request);
  const earlier = sync.getState().draft?.attempt;
  const isRetry = earlier?.body === body;
  const key = isRetry
    ? earlier.key
    : `declare-${Date.now()}-${Math.random().toString(36).slice(2)}`;
  sync.update({ draft: { ...form, attempt: { body, key } } });
  const declaration = await writeDeclaration(sync, api.declare(request, key));
  discardDraft(sync, form);
  // The earlier attempt did land, and is over by now. This tap asks for a new declaration.
  return isRetry && !isLive(declaration, serverNow())
    ? declareTrip(sync, form, request)
    : declaration;
}

/** Forgets a draft that has become a declaration, except for its duration. */
export const discardDraft = (sync, { durationMinutes }) =>
  sync.update({ draft: null, lastDuration: durationMinutes });
