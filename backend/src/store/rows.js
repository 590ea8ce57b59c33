// Column lists and row readers. Aliases keep a vehicle's columns apart from a declaration's.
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

export const VEHICLE_COLUMNS = [
  'vehicles.id as vehicleId',
  'vehicles.userId as vehicleUserId',
  'vehicles.createdAt as vehicleCreatedAt',
  'vehicles.transponderNumber',
  'vehicles.plate',
  'vehicles.plateState',
  'vehicles.nickname',
  'vehicles.verification',
  'vehicles.rejectReason',
  'vehicles.accountNumber',
  'vehicles.released',
];

export const toVehicle = (row) => ({
  id: row.vehicleId,
  userId: row.vehicleUserId,
  transponderNumber: row.transponderNumber,
  plate: row.plate,
  plateState: row.plateState,
  nickname: row.nickname,
  verification: row.verification,
  rejectReason: row.rejectReason,
  accountNumber: row.accountNumber,
  released: row.released === 1,
  createdAt: row.vehicleCreatedAt,
});

export const DECLARATION_COLUMNS = [
  'declarations.id',
  'declarations.reference',
  'declarations.userId',
  'declarations.vehicles',
  'declarations.occupants',
  'declarations.source',
  'declarations.createdAt',
  'declarations.startAt',
  'declarations.endAt',
  'declarations.cancelledAt',
  'declarations.extensions',
];

export const toDeclaration = (row) => ({
  id: row.id,
  reference: row.reference,
  userId: row.userId,
  vehicles: JSON.parse(row.vehicles),
  occupants: row.occupants,
  source: row.source,
  createdAt: row.createdAt,
  startAt: row.startAt,
  endAt: row.endAt,
  cancelledAt: row.cancelledAt,
  extensions: JSON.parse(row.extensions),
});
