// The shape of each request. The forms check with the same schemas as the server.
import * as z from 'zod/mini';
import * as field from './fields.js';
import { MAX_VEHICLES } from './limits.js';
import { cursor } from './paging.js';

const MAX_ACCOUNT_TRANSPONDERS = 100;

const record = (shape, label = 'The request') =>
  z.object(shape, { error: `${label} must be a JSON object` });
// An unused filter often arrives as `?month=`.
const filter = (schema) =>
  z.pipe(
    z.optional(z.string({ error: 'Give each query parameter once' })),
    z.pipe(
      z.transform((value) => value || undefined),
      z.optional(schema),
    ),
  );

// ── Accounts ──

export const registration = record({
  name: field.name,
  email: field.email,
  password: field.chosenPassword('Password'),
  phone: field.phone,
  acceptTerms: z.literal(true, { error: field.TERMS_MESSAGE }),
});

export const passwordLogin = record({
  email: field.email,
  password: field.knownPassword('Password'),
});

const webLogin = { username: field.username, password: field.knownPassword('Password') };

export const tollLogin = record({
  ...webLogin,
  acceptTerms: z.optional(field.flag('acceptTerms')),
});

export const accountChange = z.partial(
  record({
    name: field.name,
    phone: field.phone,
    biometricEnabled: field.flag('biometricEnabled'),
    currentPassword: field.knownPassword('Current password'),
    newPassword: field.chosenPassword('New password'),
  }),
);

// ── Vehicles ──

const pair = {
  transponderNumber: field.transponderNumber,
  plate: field.plate,
  plateState: field.plateState,
};

export const newVehicle = record({ ...pair, nickname: z.optional(field.nickname) });

export const vehicleChange = z.partial(newVehicle);

// ── Declarations ──

const CHOOSE_VEHICLES = `Choose 1 to ${MAX_VEHICLES} vehicles`;

export const trip = record({
  vehicleIds: z
    .array(field.reference('Vehicle'), { error: CHOOSE_VEHICLES })
    .check(z.minLength(1, CHOOSE_VEHICLES), z.maxLength(MAX_VEHICLES, CHOOSE_VEHICLES)),
  occupants: field.occupants,
  durationMinutes: field.durationMinutes,
  startAt: z.nullish(field.instant('Start')),
});

export const tripChange = z.discriminatedUnion(
  'action',
  [
    record({ action: z.literal('extend'), minutes: field.extensionMinutes }),
    record({ action: z.literal('cancel') }),
  ],
  { error: 'Action must be "extend" or "cancel"' },
);

export const writeHeaders = z.object({ 'idempotency-key': z.optional(field.idempotencyKey) });

export const historyQuery = record({
  vehicleId: filter(field.reference('Vehicle')),
  month: filter(field.month),
  cursor: filter(cursor),
});

// A malformed id is one more record that does not exist, so the use cases judge it.
export const byId = record({ id: z.string() });

// ── Back office ──

export const byAccountNumber = record({ accountNumber: field.reference('Account number') });

export const tollAccount = record({
  active: field.flag('active'),
  goodStanding: field.flag('goodStanding'),
  name: field.name,
  email: field.email,
  webLogin: z.nullish(record(webLogin, 'webLogin')),
  transponders: z
    .array(record(pair, 'A transponder'), { error: 'transponders must be a list' })
    .check(
      z.maxLength(
        MAX_ACCOUNT_TRANSPONDERS,
        `List ${MAX_ACCOUNT_TRANSPONDERS} transponders at most`,
      ),
      z.refine(
        (list) => new Set(list.map((item) => item.transponderNumber)).size === list.length,
        'List each transponder once',
      ),
    ),
});

export const coverageQuery = record({
  transponderNumber: field.transponderNumber,
  at: filter(field.instant('at')),
});

export const windowQuery = record({
  from: field.instant('from'),
  to: field.instant('to'),
  cursor: filter(cursor),
}).check(z.refine(({ from, to }) => from <= to, { error: 'to is before from', path: ['to'] }));

// ── Demo ──

export const clockSetting = record({
  now: field
    .instant('now')
    .check(z.refine((now) => now > 0 && now < Date.UTC(3000), 'now must be from 1970 to 2999')),
  frozen: z.optional(field.flag('frozen')),
});
