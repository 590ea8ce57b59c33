import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrate } from '../migrations/index.js';
import { StoreUnavailable } from './unavailable.js';

const CONNECT_TIMEOUT_MS = 2000;
const QUERY_TIMEOUT_MS = 3000;
// Connection lost, read-only standby, idle transaction ended, out of resources, shutting down.
const OUTAGE_CODES = /^(08|25006|25P03|53|57|58)/;

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE_CODES.test(error.code);

// pg hands a bigint over as text. Ours are instants, which fit a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map();
function nameFor(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

// Every query goes as a named statement, so each connection plans it once. After an outage the
// connection may be stuck inside a transaction, so it is destroyed and never lent again.
function lend(client) {
  let outage;
  return {
    async query(text, values) {
      if (outage) throw outage;
      try {
        return await client.query({ name: nameFor(text), text, values });
      } catch (error) {
        if (isOutage(error)) outage = new StoreUnavailable(error);
        throw outage ?? error;
      }
    },
    release: () => client.release(outage),
  };
}

function createPool(options) {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECT_TIMEOUT_MS, types, ...options });
  // A dropped connection also fails its next query, which is where it is reported.
  const outlive = (emitter) => emitter.on('error', () => {});
  return outlive(pool).on('connect', outlive);
}

/** Migrates a PostgreSQL database, and resolves to its Kysely dialect. */
export async function openPostgres({ url, poolSize }) {
  // A migration may rightly run, or wait for another instance, longer than any request.
  const patient = new Kysely({
    dialect: new PostgresDialect({ pool: createPool({ connectionString: url, max: 1 }) }),
  });
  await migrate(patient).finally(() => patient.destroy());

  const pool = createPool({
    connectionString: url,
    max: poolSize,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // A frozen instance must not keep a user's lock from the others.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
  });
  const connect = () =>
    pool.connect().then(lend, (error) => Promise.reject(new StoreUnavailable(error)));
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
