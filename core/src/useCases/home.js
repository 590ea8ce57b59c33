import { namesTransponder } from '../declaration.js';
import { isVerified } from '../vehicle.js';
import { declarationToWire, toIso, vehicleToWire } from '../wire.js';

// A transponder can change hands while a declaration on it runs out, as after an account is
// deleted. The back office still says yes, so the new holder is told the times and nothing else.
const coverByOthers = (vehicles, others) =>
  others.flatMap((declaration) =>
    vehicles
      .filter((vehicle) => isVerified(vehicle))
      .filter((vehicle) => namesTransponder(declaration, vehicle.transponderNumber))
      .map((vehicle) => ({
        vehicleId: vehicle.id,
        startAt: toIso(declaration.startAt),
        endAt: toIso(declaration.endAt),
      })),
  );

/** Home, from what `authenticateWithHome` has just read. */
export const homeUseCases = ({ clock }) => ({
  readHome({ userId, home: { vehicles, declarations, asOf } }) {
    const now = clock.now();
    return {
      vehicles: vehicles.map(vehicleToWire),
      declarations: declarations
        .filter((declaration) => declaration.userId === userId)
        .map((declaration) => declarationToWire(declaration, now)),
      otherCover: coverByOthers(
        vehicles,
        declarations.filter((declaration) => declaration.userId !== userId),
      ),
      asOf: toIso(asOf),
    };
  },
});
