import { DECLARATION_COLUMNS, toDeclaration, toVehicle, VEHICLE_COLUMNS } from './rows.js';
import { slotsFor, statement } from './statement.js';

const EDITABLE = [
  'transponderNumber',
  'plate',
  'plateState',
  'nickname',
  'verification',
  'rejectReason',
];

// Joined by transponder, as the back office looks them up, so that the two cannot disagree.
const withDeclarations = (query, since) =>
  query
    .leftJoin('cover', (join) =>
      join
        .onRef('cover.transponderNumber', '=', 'vehicles.transponderNumber')
        .on('cover.liveUntil', '>', since),
    )
    .leftJoin('declarations', 'declarations.id', 'cover.declarationId')
    .select([...VEHICLE_COLUMNS, ...DECLARATION_COLUMNS])
    .orderBy('vehicles.id');

const garageOfUser = statement((db, $) =>
  withDeclarations(db.selectFrom('vehicles'), $.since).where('vehicles.userId', '=', $.userId),
);
const garageOfSession = statement((db, $) =>
  withDeclarations(
    db.selectFrom('sessions').leftJoin('vehicles', 'vehicles.userId', 'sessions.userId'),
    $.since,
  )
    .select(['sessions.userId as sessionUserId', 'sessions.lastUsedAt'])
    .where('sessions.tokenHash', '=', $.tokenHash),
);
const vehiclesByTransponder = statement((db, $) =>
  db
    .selectFrom('vehicles')
    .select(VEHICLE_COLUMNS)
    .where('transponderNumber', '=', $.number)
    .orderBy('id'),
);
const insertVehicle = statement((db) =>
  db.insertInto('vehicles').values(slotsFor('id', 'userId', 'createdAt', ...EDITABLE)),
);
const updateVehicle = statement((db, $) =>
  db
    .updateTable('vehicles')
    .set(slotsFor(...EDITABLE))
    .where('id', '=', $.id),
);
const deleteVehicle = statement((db, $) => db.deleteFrom('vehicles').where('id', '=', $.id));

const distinct = (rows, key) =>
  rows.filter((row, at) => row[key] && rows.findIndex((other) => other[key] === row[key]) === at);

const toGarage = (rows) => ({
  vehicles: distinct(rows, 'vehicleId').map(toVehicle),
  declarations: distinct(rows, 'id').map(toDeclaration),
});

/** A garage is a user's vehicles, with anyone's declarations on them that are live after `since`. */
export const garageQueries = {
  async findGarage(userId, since) {
    return toGarage(await garageOfUser(this, { userId, since }));
  },
  async findSession(tokenHash, since) {
    const rows = await garageOfSession(this, { tokenHash, since });
    const [session] = rows;
    return (
      session && {
        userId: session.sessionUserId,
        lastUsedAt: session.lastUsedAt,
        ...toGarage(rows),
      }
    );
  },
  async findVehiclesByTransponder(number) {
    return (await vehiclesByTransponder(this, { number })).map(toVehicle);
  },
  async insertVehicle(vehicle) {
    await insertVehicle(this, vehicle);
  },
  async updateVehicle(vehicle) {
    await updateVehicle(this, vehicle);
  },
  async deleteVehicle(id) {
    await deleteVehicle(this, { id });
  },
};
