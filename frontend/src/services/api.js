import { SECOND } from '@hov-declare/core/limits';
import axios from 'axios';
import strings from '../i18n/strings';
import { apiAddress } from './apiAddress';
import { startClockSample } from './serverClock';
import { createSignal } from './signal';

/** A call that failed. If it is `unanswered`, a write may or may not have been stored. */
class ApiError extends Error {
  constructor(status, { code, message = strings.common.unreachable, field } = {}) {
    super(message);
    Object.assign(this, { status, code, field, unanswered: status === 0 || status >= 500 });
  }
}

/** The in-memory API. Any other build leaves it out, because the bundler settles this test. */
export const standIn =
  process.env.EXPO_PUBLIC_API_URL === 'fake' ? require('./standInAdapter').standIn : null;

/** Emits when the server says that the current token has ended. */
export const signInEnded = createSignal();

let token = null;
export function setApiToken(next) {
  token = next;
}

const http = axios.create({
  baseURL: apiAddress(),
  timeout: 10 * SECOND,
  validateStatus: null,
  // The API has no cookies, so a browser need not look for one before each request.
  withXSRFToken: false,
  ...(standIn && { adapter: standIn.adapter }),
});

http.interceptors.request.use(
  (config) => {
    if (token) config.headers.authorization = `Bearer ${token}`;
    return { ...config, sentToken: token, finishClockSample: startClockSample() };
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(
  ({ status, headers, data, config }) => {
    const serverTime = Date.parse(headers['x-server-time']);
    // Without the server's time it came from something in between, such as a Wi-Fi login page.
    if (Number.isNaN(serverTime)) throw new ApiError(0);
    config.finishClockSample(serverTime);
    if (status === 401 && token && config.sentToken === token) signInEnded.emit();
    if (status >= 300) throw new ApiError(status, data);
    return { data, serverTime };
  },
  () => Promise.reject(new ApiError(0)),
);

const dataOf = async (reply) => (await reply).data;
const once = (key) => ({ headers: { 'idempotency-key': key } });

/** Writes that change Home resolve to `{ data, serverTime }`; the other calls to their data. */
export const api = {
  program: () => dataOf(http.get('/program')),
  register: (form) => dataOf(http.post('/auth/register', form)),
  signIn: (form) => dataOf(http.post('/auth/sign-in', form)),
  tollSignIn: (form) => dataOf(http.post('/auth/toll-sign-in', form)),
  signOut: () => dataOf(http.post('/auth/sign-out', {})),
  account: () => dataOf(http.get('/account')),
  changeAccount: (changes) => dataOf(http.patch('/account', changes)),
  deleteAccount: () => dataOf(http.delete('/account')),
  home: () => dataOf(http.get('/home')),
  history: (params) => dataOf(http.get('/declarations', { params })),
  historyFilters: () => dataOf(http.get('/declarations/filters')),
  declaration: (id) => dataOf(http.get(`/declarations/${id}`)),
  setDemoClock: (now) => dataOf(http.put('/demo/clock', { now })),

  addVehicle: (form) => http.post('/vehicles', form),
  changeVehicle: (id, changes) => http.patch(`/vehicles/${id}`, changes),
  deleteVehicle: (id) => http.delete(`/vehicles/${id}`),
  declare: (trip, key) => http.post('/declarations', trip, once(key)),
  changeDeclaration: (id, change, key) => http.patch(`/declarations/${id}`, change, once(key)),
};
