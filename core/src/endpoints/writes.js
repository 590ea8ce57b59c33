import * as request from '../requests.js';

export const WRITE_ENDPOINTS = [
  {
    name: 'settleWrite',
    route: 'POST /writes/:key/settle',
    summary: 'Did the write with this key happen? If not, it never will',
    authenticate: (useCases, token, { params }) => useCases.authenticateForWrite(token, params.key),
    input: { params: request.byKey },
    reply: 'settlement',
    run: (useCases, { caller, params }) => useCases.settleWrite({ ...caller, key: params.key }),
  },
  {
    name: 'readWrite',
    route: 'GET /writes/:key',
    summary: 'What the write with this key made or changed, as it is now',
    input: { params: request.byKey },
    reply: 'writtenRecord',
    run: (useCases, { caller, params }) => useCases.readWrite({ ...caller, key: params.key }),
  },
];
