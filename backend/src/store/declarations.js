import { liveUntil } from '@hov-declare/core/declaration';
import { MAX_TRIP_MINUTES, MINUTE } from '@hov-declare/core/limits';
import { sql } from 'kysely';
import { DECLARATION_COLUMNS, toDeclaration } from './rows.js';
import { slotsFor, statement } from './statement.js';

const EDITABLE = ['endAt', 'cancelledAt', 'extensions', 'liveUntil'];
const FIXED = ['id', 'userId', 'vehicles', 'occupants', 'source', 'createdAt', 'startAt'];

const toRow = (declaration) => ({
  ...declaration,
  vehicles: JSON.stringify(declaration.vehicles),
  extensions: JSON.stringify(declaration.extensions),
  liveUntil: liveUntil(declaration),
});

const declarations = (db) => db.selectFrom('declarations').select(DECLARATION_COLUMNS);
const declarationById = statement((db, $) => declarations(db).where('id', '=', $.id));
const insertDeclaration = statement((db) =>
  db.insertInto('declarations').values(slotsFor(...FIXED, ...EDITABLE)),
);
const updateDeclaration = statement((db, $) =>
  db
    .updateTable('declarations')
    .set(slotsFor(...EDITABLE))
    .where('id', '=', $.id),
);

const insertCover = statement((db) =>
  db
    .insertInto('cover')
    .values(slotsFor('declarationId', 'vehicleId', 'transponderNumber', 'startAt', 'liveUntil')),
);
const updateCover = statement((db, $) =>
  db.updateTable('cover').set(slotsFor('liveUntil')).where('declarationId', '=', $.id),
);
const nextCover = statement((db, $) =>
  db
    .selectFrom('cover')
    .select(['declarationId', 'vehicleId', 'startAt'])
    .where('transponderNumber', '=', $.number)
    .where('liveUntil', '>', $.now)
    .orderBy('liveUntil')
    .limit(sql.lit(1)),
);

const insertKey = statement((db) =>
  db
    .insertInto('idempotencyKeys')
    .values(slotsFor('userId', 'key', 'fingerprint', 'declarationId', 'createdAt'))
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);
const keyOfUser = statement((db, $) =>
  db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', $.userId)
    .where('key', '=', $.key),
);

const historySpans = statement((db, $) =>
  db
    .selectFrom('declarations')
    .select(({ fn }) => [
      'vehicles',
      fn.min('startAt').as('firstStartAt'),
      fn.max('startAt').as('lastStartAt'),
    ])
    .where('userId', '=', $.userId)
    .where('liveUntil', '<=', $.now)
    .groupBy('vehicles'),
);

const deleteNeverStarted = statement((db, $) =>
  db.deleteFrom('declarations').where('userId', '=', $.userId).where('liveUntil', '=', 0),
);
const retainRest = statement((db, $) =>
  db
    .updateTable('declarations')
    .set({ userId: null, retainedAt: $.now })
    .where('userId', '=', $.userId),
);

// Pages are found by their place in the index, so a late page costs what the first does.
async function readPage(store, query, direction, { cursor, limit }) {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const page = query
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql`(start_at, id) ${beyond} (${cursor.startAt}, ${cursor.id})`),
    )
    .orderBy('startAt', direction)
    .orderBy('id', direction)
    .limit(sql.lit(limit));
  return (await store.run(page.compile())).map(toDeclaration);
}

/** Declarations, their cover by transponder, and the idempotency keys that wrote them. */
export const declarationQueries = {
  async findDeclaration(id) {
    return (await declarationById(this, { id })).map(toDeclaration)[0];
  },
  async insertDeclaration(declaration) {
    const row = toRow(declaration);
    await insertDeclaration(this, row);
    for (const { id: vehicleId, transponderNumber } of declaration.vehicles) {
      await insertCover(this, { ...row, declarationId: row.id, vehicleId, transponderNumber });
    }
  },
  async updateDeclaration(declaration) {
    const row = toRow(declaration);
    await updateDeclaration(this, row);
    await updateCover(this, row);
  },
  /** The transponder's first declaration that is live at `now`. */
  async findLiveCover(number, now) {
    return (await nextCover(this, { number, now }))[0];
  },

  /** Stores a key, or resolves to the claim that stored it earlier. */
  async claimKey(claim) {
    const isNew = (await insertKey(this, claim)).length === 1;
    return isNew ? undefined : (await keyOfUser(this, claim))[0];
  },

  findHistory({ userId, now, vehicleId, window, ...page }) {
    const namesVehicle = ({ exists, selectFrom }) =>
      exists(
        selectFrom('cover')
          .select('vehicleId')
          .whereRef('declarationId', '=', 'declarations.id')
          .where('vehicleId', '=', vehicleId),
      );
    const history = declarations(this.db)
      .where('userId', '=', userId)
      .where('liveUntil', '<=', now)
      .$if(Boolean(vehicleId), (query) => query.where(namesVehicle))
      .$if(Boolean(window), (query) =>
        query.where('startAt', '>=', window.from).where('startAt', '<', window.to),
      );
    return readPage(this, history, 'desc', page);
  },
  async findHistorySpans(userId, now) {
    const spans = await historySpans(this, { userId, now });
    return spans.map((span) => ({ ...span, vehicles: JSON.parse(span.vehicles) }));
  },
  findCovering({ from, to, ...page }) {
    // Nothing lasts over 12 hours, which bounds how early a start can matter.
    const earliest = Math.max(from - MAX_TRIP_MINUTES * MINUTE, page.cursor?.startAt ?? 0);
    const covering = declarations(this.db)
      .where('startAt', '>=', earliest)
      .where('startAt', '<', to)
      .where('liveUntil', '>', Math.max(from, 0));
    return readPage(this, covering, 'asc', page);
  },

  async retainStartedDeclarations(userId, now) {
    await deleteNeverStarted(this, { userId });
    await retainRest(this, { userId, now });
  },
};
