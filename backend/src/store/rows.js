// Rows to and from JSON, in SQL that both databases read, and a declaration's columns.
import { sql } from 'kysely';

/** Many rows as one parameter: a JSON list, to be read back by `jsonRows`. */
export const toJsonRows = (rows, columns) =>
  JSON.stringify(
    rows.map((row) =>
      Object.keys(columns).map((name) =>
        typeof row[name] === 'boolean' ? Number(row[name]) : row[name],
      ),
    ),
  );

/** A query that selects the rows in `json`. `columns` maps each one's name to its SQL type. */
export const jsonRows = ({ db, dialect }, json, columns) =>
  db
    .selectFrom(sql`${dialect.jsonElements}(${json})`.as('item'))
    .select(
      Object.entries(columns).map(([name, type], at) =>
        sql`cast(item.value ->> ${sql.lit(at)} as ${sql.raw(type)})`.as(name),
      ),
    )
    // Without a where, SQLite would read an upsert's "on conflict" as the "on" of a join.
    .where(sql.lit(true));

/** `jsonRows` for rows at hand. */
export const rowsOf = (tools, rows, columns) => jsonRows(tools, toJsonRows(rows, columns), columns);

/** For `where`: the row's values in these `columns` are those of one of `rows`. */
export const isAmong = (tools, rows, columns) =>
  sql`(${sql.join(Object.keys(columns).map((name) => sql.ref(name)))}) in ${rowsOf(tools, rows, columns)}`;

/** An aggregate: the rows of `table`, in this `order`, as the JSON text of a list of objects. */
export function asJsonList({ dialect }, table, columns, order) {
  const fields = columns.flatMap((name) => [sql.lit(name), sql.ref(`${table}.${name}`)]);
  const list = sql`${dialect.jsonList}(${dialect.jsonObject}(${sql.join(fields)}) order by ${sql.ref(order)})`;
  return sql`coalesce(cast(${list} as text), '[]')`.as('list');
}

export const DECLARATION_FIELDS = [
  'id',
  'reference',
  'userId',
  'vehicles',
  'occupants',
  'source',
  'createdAt',
  'startAt',
  'endAt',
  'cancelledAt',
  'extensions',
];

export const DECLARATION_COLUMNS = DECLARATION_FIELDS.map((name) => `declarations.${name}`);

export const toDeclaration = (row) => ({
  ...row,
  vehicles: JSON.parse(row.vehicles),
  extensions: JSON.parse(row.extensions),
});
