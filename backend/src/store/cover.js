import { sql } from 'kysely';
import { jsonRows, rowsOf, toJsonRows } from './rows.js';

const CROSSING = { place: 'integer', transponderNumber: 'text', at: 'bigint' };

/** Which transponders were declared, and when. */
export function coverQueries(tools) {
  const { db, prepared } = tools;

  // One transponder's declarations never overlap, so only the next to end can cover an instant.
  // A subquery gives one value, so the id and the reference come joined.
  const covering = () =>
    db
      .selectFrom('cover')
      .select(
        sql`case when start_at <= crossing.at then concat_ws(' ', declaration_id, reference) end`.as(
          'idAndReference',
        ),
      )
      .whereRef('cover.transponderNumber', '=', 'crossing.transponderNumber')
      .whereRef('liveUntil', '>', 'crossing.at')
      .orderBy('liveUntil')
      .limit(sql.lit(1));

  return {
    /** For each `{ transponderNumber, at }`, the `{ id, reference }` of what covers it, if anything. */
    async findCovers(crossings) {
      const json = toJsonRows(
        crossings.map(({ transponderNumber, at }, place) => ({ place, transponderNumber, at })),
        CROSSING,
      );
      const rows = await prepared('findCovers', { json }, ($) =>
        db
          // Materialized, so that each crossing's values are read, and its cover sought, once.
          .with(
            (cte) => cte('crossing').materialized(),
            () => jsonRows(tools, $.json, CROSSING),
          )
          .with(
            (cte) => cte('found').materialized(),
            (query) =>
              query.selectFrom('crossing').select(['place', covering().as('idAndReference')]),
          )
          .selectFrom('found')
          .select(['place', 'idAndReference'])
          .where('idAndReference', 'is not', null),
      );
      const covers = crossings.map(() => undefined);
      for (const { place, idAndReference } of rows) {
        const [id, reference] = idAndReference.split(' ');
        covers[place] = { id, reference };
      }
      return covers;
    },

    findDeclaredTransponders: (numbers) =>
      db
        .selectFrom(
          rowsOf(
            tools,
            numbers.map((number) => ({ number })),
            { number: 'text' },
          ).as('asked'),
        )
        .select('number')
        .where(
          ({ selectFrom }) =>
            selectFrom('cover')
              .select('liveUntil')
              .whereRef('transponderNumber', '=', 'asked.number')
              .limit(1),
          'is not',
          null,
        )
        .execute()
        .then((rows) => rows.map(({ number }) => number)),

    /** A listed or declared number in this range, with as many digits as its ends. */
    async findTransponderBetween(first, last) {
      for (const table of ['tollTransponders', 'cover']) {
        const row = await db
          .selectFrom(table)
          .select('transponderNumber')
          .where('transponderNumber', '>=', first)
          .where('transponderNumber', '<=', last)
          .where(sql`length(transponder_number)`, '=', first.length)
          .orderBy('transponderNumber')
          .limit(1)
          .executeTakeFirst();
        if (row) return row.transponderNumber;
      }
      return undefined;
    },
  };
}
