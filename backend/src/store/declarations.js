import { liveUntil } from '@hov-declare/core/declaration';
import { DECLARATION_COLUMNS, toDeclaration } from './rows.js';

const toRow = (declaration) => ({
  ...declaration,
  vehicles: JSON.stringify(declaration.vehicles),
  extensions: JSON.stringify(declaration.extensions),
  liveUntil: liveUntil(declaration),
});

const toFirst = ([row]) => row && toDeclaration(row);

/** Declarations one at a time. Each is written with its `cover`: a row per declared vehicle. */
export function declarationQueries({ db, prepared }) {
  const declarations = () => db.selectFrom('declarations').select(DECLARATION_COLUMNS);
  return {
    findDeclaration: (id) =>
      prepared('findDeclaration', { id }, ($) => declarations().where('id', '=', $.id)).then(
        toFirst,
      ),

    findDeclarationByReference: (reference) =>
      declarations().where('reference', '=', reference).execute().then(toFirst),

    findLiveDeclarations: (transponderNumber, now) =>
      declarations()
        .innerJoin('cover', 'cover.declarationId', 'declarations.id')
        .where('cover.transponderNumber', '=', transponderNumber)
        .where('cover.liveUntil', '>', now)
        .execute()
        .then((rows) => rows.map(toDeclaration)),

    /** `vehicles` are the user's own records, which know their toll accounts. */
    async insertDeclaration(declaration, vehicles) {
      const row = toRow(declaration);
      await prepared('insertDeclaration', row, ($) => db.insertInto('declarations').values($));
      for (const { id: vehicleId, ...pair } of declaration.vehicles) {
        const { accountNumber } = vehicles.find(({ id }) => id === vehicleId);
        const span = { startAt: row.startAt, liveUntil: row.liveUntil };
        const cover = { declarationId: row.id, vehicleId, accountNumber, ...pair, ...span };
        await prepared('insertCover', cover, ($) => db.insertInto('cover').values($));
      }
    },

    async updateDeclaration(declaration) {
      const row = toRow(declaration);
      await prepared(
        'updateDeclaration',
        row,
        ({ id, endAt, cancelledAt, extensions, liveUntil }) =>
          db
            .updateTable('declarations')
            .set({ endAt, cancelledAt, extensions, liveUntil })
            .where('id', '=', id),
      );
      await prepared('updateCover', row, ({ id, liveUntil }) =>
        db.updateTable('cover').set({ liveUntil }).where('declarationId', '=', id),
      );
    },

    async retainStartedDeclarations(userId, retainedAt) {
      await db
        .deleteFrom('declarations')
        .where('userId', '=', userId)
        .where('liveUntil', '=', 0)
        .execute();
      await db
        .updateTable('declarations')
        .set({ userId: null, retainedAt })
        .where('userId', '=', userId)
        .execute();
    },
  };
}
