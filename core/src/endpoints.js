// The HTTP contract as data. The server and the in-memory stand-in both serve this one table.
import * as request from './requests.js';
import { toIso } from './wire.js';

const keyOf = (headers) => headers['idempotency-key'];

/**
 * Each endpoint has a `route`, its `input` schemas, the name of its `reply` schema (none means
 * 204), and `run(useCases, call)`. It needs a signed-in `caller` unless `access` says otherwise.
 */
export const ENDPOINTS = [
  {
    route: 'GET /time',
    summary: "The server's clock",
    access: 'public',
    reply: 'time',
    run: (use) => ({ serverTime: toIso(use.clock.now()) }),
  },
  {
    route: 'GET /program',
    summary: "The toll program's name, time zone and website",
    access: 'public',
    reply: 'program',
    run: (use) => use.program,
  },

  // ── Accounts ──
  {
    route: 'POST /auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    input: { body: request.registration },
    status: 201,
    reply: 'session',
    run: (use, { body }) => use.register(body),
  },
  {
    route: 'POST /auth/sign-in',
    summary: 'Sign in with email and password',
    access: 'public',
    input: { body: request.passwordLogin },
    reply: 'session',
    run: (use, { body, ip }) => use.signIn(body, ip),
  },
  {
    route: 'POST /auth/toll-sign-in',
    summary: 'Sign in with a toll-website login',
    access: 'public',
    input: { body: request.tollLogin },
    reply: 'session',
    run: (use, { body, ip }) => use.tollSignIn(body, ip),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End this token',
    run: (use, { caller }) => use.signOut(caller),
  },
  {
    route: 'GET /account',
    summary: 'The signed-in user',
    reply: 'user',
    run: (use, { caller }) => use.readAccount(caller),
  },
  {
    route: 'PATCH /account',
    summary: 'Change name, phone, biometrics or password',
    input: { body: request.accountChange },
    reply: 'user',
    run: (use, { caller, body }) => use.changeAccount(caller, body),
  },
  {
    route: 'DELETE /account',
    summary: 'Delete the account',
    run: (use, { caller }) => use.deleteAccount(caller),
  },

  // ── Vehicles ──
  {
    route: 'GET /home',
    summary: 'Vehicles, with their live and just-ended declarations',
    reply: 'home',
    run: (use, { caller }) => use.readHome(caller),
  },
  {
    route: 'GET /vehicles',
    summary: 'Vehicles, oldest first',
    reply: 'vehicleList',
    run: (use, { caller }) => use.listVehicles(caller),
  },
  {
    route: 'POST /vehicles',
    summary: 'Add a vehicle and verify it',
    input: { body: request.newVehicle },
    status: 201,
    reply: 'vehicle',
    run: (use, { caller, body }) => use.addVehicle(caller, body),
  },
  {
    route: 'PATCH /vehicles/:id',
    summary: 'Edit a vehicle; an empty body checks it again',
    input: { params: request.byId, body: request.vehicleChange },
    reply: 'vehicle',
    run: (use, { caller, params, body }) => use.changeVehicle(caller, params.id, body),
  },
  {
    route: 'DELETE /vehicles/:id',
    summary: 'Delete a vehicle that has no live declaration',
    input: { params: request.byId },
    run: (use, { caller, params }) => use.removeVehicle(caller, params.id),
  },

  // ── Declarations ──
  {
    route: 'POST /declarations',
    summary: 'Declare now, or schedule with startAt',
    input: { headers: request.writeHeaders, body: request.trip },
    status: 201,
    reply: 'declaration',
    run: (use, { caller, body, headers }) => use.declare(caller, body, keyOf(headers)),
  },
  {
    route: 'GET /declarations',
    summary: 'History: ended and cancelled declarations, newest start first',
    input: { query: request.historyQuery },
    reply: 'declarationPage',
    run: (use, { caller, query }) => use.listHistory(caller, query),
  },
  {
    route: 'GET /declarations/filters',
    summary: 'The vehicles and months that History spans',
    reply: 'historyFilters',
    run: (use, { caller }) => use.listHistoryFilters(caller),
  },
  {
    route: 'GET /declarations/:id',
    summary: 'One declaration',
    input: { params: request.byId },
    reply: 'declaration',
    run: (use, { caller, params }) => use.readDeclaration(caller, params.id),
  },
  {
    route: 'PATCH /declarations/:id',
    summary: 'Extend or cancel',
    input: { headers: request.writeHeaders, params: request.byId, body: request.tripChange },
    reply: 'declaration',
    run: (use, { caller, params, body, headers }) =>
      use.changeDeclaration(caller, params.id, body, keyOf(headers)),
  },

  // ── Back office ──
  {
    route: 'PUT /back-office/accounts/:accountNumber',
    summary: 'Replace a toll account and verify its vehicles again',
    access: 'backOffice',
    input: { params: request.byAccountNumber, body: request.tollAccount },
    reply: 'loadedAccount',
    run: (use, { params, body }) => use.loadTollAccount(params.accountNumber, body),
  },
  {
    route: 'GET /back-office/coverage',
    summary: 'Was this transponder declared at this instant?',
    access: 'backOffice',
    input: { query: request.coverageQuery },
    reply: 'coverage',
    run: (use, { query }) => use.readCoverage(query),
  },
  {
    route: 'GET /back-office/declarations',
    summary: 'Declarations that give cover in a window, oldest start first',
    access: 'backOffice',
    input: { query: request.windowQuery },
    reply: 'declarationPage',
    run: (use, { query }) => use.listCovering(query),
  },
];

/** Served only in demo mode. */
export const DEMO_ENDPOINTS = [
  {
    route: 'PUT /demo/clock',
    summary: "Set the server's clock",
    access: 'demo',
    input: { body: request.clockSetting },
    reply: 'time',
    async run(use, { body }) {
      await use.clock.set(body);
      // Time that was skipped has passed, so whatever expired in it goes now.
      await use.purge();
      return { serverTime: toIso(use.clock.now()) };
    },
  },
];

/** The status of an endpoint's success. */
export const successStatus = ({ status, reply }) => status ?? (reply ? 200 : 204);

/** The token in an Authorization header, if there is one. */
export const bearerToken = (header) => /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
