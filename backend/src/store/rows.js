// Column lists and row readers. Aliases keep a vehicle's columns apart from a declaration's.

const camelCase = (name) => name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

/** For a statement's `{ name, parse? }` columns, a function from a row's values to an object. */
export function rowReader(columns) {
  const names = columns.map(({ name }) => camelCase(name));
  // Copying a blank row is much faster than growing an object column by column.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) {
      const { parse } = columns[at];
      if (values[at] !== null) row[names[at]] = parse ? parse(values[at]) : values[at];
    }
    return row;
  };
}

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
  createdAt: row.vehicleCreatedAt,
});

export const DECLARATION_COLUMNS = [
  'declarations.id',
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
