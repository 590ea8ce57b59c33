import { DECLARATION_COLUMNS, toDeclaration, toVehicle, VEHICLE_COLUMNS } from './rows.js';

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

const distinct = (rows, key) =>
  rows.filter((row, at) => row[key] && rows.findIndex((other) => other[key] === row[key]) === at);

const toVehiclesAndDeclarations = (rows) => ({
  vehicles: distinct(rows, 'vehicleId').map(toVehicle),
  declarations: distinct(rows, 'id').map(toDeclaration),
});

const toVehicles = (rows) => rows.map(toVehicle);
const toRow = (vehicle) => ({ ...vehicle, released: Number(vehicle.released) });

/** Vehicles, alone or with the declarations on their transponders. */
export function vehicleQueries({ db, prepared, dialect }) {
  const vehicles = () => db.selectFrom('vehicles').select(VEHICLE_COLUMNS);
  return {
    findVehicles: (userId) =>
      prepared('findVehicles', { userId }, ($) =>
        vehicles().where('userId', '=', $.userId).orderBy('id'),
      ).then(toVehicles),

    findVehiclesByTransponders: (numbers) =>
      vehicles().where(dialect.isOneOf('transponderNumber', numbers)).execute().then(toVehicles),

    /** A user's vehicles, with anyone's declarations on them that are live after `since`. */
    findVehiclesAndDeclarations: (userId, since) =>
      prepared('findVehiclesAndDeclarations', { userId, since }, ($) =>
        withDeclarations(db.selectFrom('vehicles'), $.since).where(
          'vehicles.userId',
          '=',
          $.userId,
        ),
      ).then(toVehiclesAndDeclarations),

    /** The same for whoever holds a token, with their `session` if there is one. */
    async findHome(tokenHash, since) {
      const rows = await prepared('findHome', { tokenHash, since }, ($) =>
        withDeclarations(
          db.selectFrom('sessions').leftJoin('vehicles', 'vehicles.userId', 'sessions.userId'),
          $.since,
        )
          .select(['sessions.userId as sessionUserId', 'sessions.lastUsedAt'])
          .where('sessions.tokenHash', '=', $.tokenHash),
      );
      const [first] = rows;
      const session = first && { userId: first.sessionUserId, lastUsedAt: first.lastUsedAt };
      return { session, ...toVehiclesAndDeclarations(rows) };
    },

    async insertVehicle(vehicle) {
      await db.insertInto('vehicles').values(toRow(vehicle)).execute();
    },

    async updateVehicle(vehicle) {
      const { id, userId, createdAt, ...changes } = toRow(vehicle);
      await db.updateTable('vehicles').set(changes).where('id', '=', id).execute();
    },

    async deleteVehicle(id) {
      await db.deleteFrom('vehicles').where('id', '=', id).execute();
    },
  };
}
