import * as request from '../requests.js';

export const VEHICLE_ENDPOINTS = [
  {
    name: 'readHome',
    route: 'GET /home',
    summary: 'Vehicles, with their live and just-ended declarations',
    authenticate: (useCases, token) => useCases.authenticateWithHome(token),
    reply: 'home',
    run: (useCases, { caller }) => useCases.readHome(caller),
  },
  {
    name: 'listVehicles',
    route: 'GET /vehicles',
    summary: 'Vehicles, oldest first',
    reply: 'vehicleList',
    run: (useCases, { caller }) => useCases.listVehicles(caller),
  },
  {
    name: 'addVehicle',
    route: 'POST /vehicles',
    summary: 'Add a vehicle and verify it',
    input: { body: request.newVehicle },
    status: 201,
    reply: 'vehicle',
    run: (useCases, { caller, body }) => useCases.addVehicle(caller, body),
  },
  {
    name: 'changeVehicle',
    route: 'PATCH /vehicles/:id',
    summary: 'Edit a vehicle; an empty body checks it again',
    input: { params: request.byId, body: request.vehicleChange },
    reply: 'vehicle',
    run: (useCases, { caller, params, body }) => useCases.changeVehicle(caller, params.id, body),
  },
  {
    name: 'removeVehicle',
    route: 'DELETE /vehicles/:id',
    summary: 'Delete a vehicle that has no live declaration',
    input: { params: request.byId },
    run: (useCases, { caller, params }) => useCases.removeVehicle(caller, params.id),
  },
];
