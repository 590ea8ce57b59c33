import { createCorridor, zoneNamesOf } from '../corridor.js';
import { accountUseCases } from './account.js';
import { backOfficeUseCases } from './backOffice.js';
import { declarationUseCases } from './declarations.js';
import { historyUseCases } from './history.js';
import { homeUseCases } from './home.js';
import { sessionUseCases } from './sessions.js';
import { vehicleUseCases } from './vehicles.js';

/**
 * Everything that the API does, over the ports passed in: `store`, `clock`, `hasher`, `toll`,
 * `newId` and `newToken`. Use cases take clean input and return what goes on the wire.
 */
export function createUseCases({ program, ...ports }) {
  const zoneNames = zoneNamesOf(program.timeZone, ports.clock.now());
  const description = { ...program, zoneNames };
  const context = { ...ports, corridor: createCorridor(description) };
  return {
    clock: ports.clock,
    program: description,
    ...sessionUseCases(context),
    ...accountUseCases(context),
    ...homeUseCases(context),
    ...vehicleUseCases(context),
    ...declarationUseCases(context),
    ...historyUseCases(context),
    ...backOfficeUseCases(context),
  };
}
