import pg from 'pg';
import { rowReader } from './rows.js';
import { StoreUnavailable } from './unavailable.js';

// Connection lost, read-only standby, idle transaction ended, out of resources, shutting down.
const OUTAGE_CODES = /^(08|25006|25P03|53|57|58)/;
const ROWLESS_WRITE = /^(insert|update|delete) (?!.* returning )/s;

const isOutage = (error) => !(error instanceof pg.DatabaseError) || OUTAGE_CODES.test(error.code);

// pg hands a bigint over as text. Ours are instants, which fit a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const statements = new Map();
function statementFor(text) {
  if (!statements.has(text)) {
    statements.set(text, { name: `s${statements.size}`, isRowless: ROWLESS_WRITE.test(text) });
  }
  return statements.get(text);
}

// A named statement, so each connection plans it once. Its columns are also looked at only once,
// where pg would do that again for every result.
class KeptQuery extends pg.Query {
  found = [];

  constructor(text, values, callback) {
    super(text, values, callback);
    this.statement = statementFor(text);
    this.name = this.statement.name;
  }

  handleRowDescription({ fields }) {
    this.statement.readRow ??= rowReader(
      fields.map(({ name, dataTypeID }) => ({ name, parse: types.getTypeParser(dataTypeID) })),
    );
  }

  handleDataRow({ fields }) {
    this.found.push(this.statement.readRow(fields));
  }
}

const send = (client, [text, values]) =>
  new Promise((resolve, reject) => {
    const query = new KeptQuery(text, values, (error) =>
      error ? reject(error) : resolve(query.found),
    );
    client.query(query);
  });

/**
 * A connection over a pooled client in pipeline mode. Queries that are asked together leave in one
 * packet, and fail together. `begin`, and a transaction's writes that return no rows, wait for the
 * next query or the commit.
 */
export function lend(client) {
  const { stream } = client.connection;
  let waiting = [];
  let departure;
  let isInTransaction = false;
  let failure;

  async function sendWaiting() {
    stream.cork();
    const replies = waiting.map((query) => send(client, query));
    stream.uncork();
    waiting = [];
    departure = undefined;
    try {
      return await Promise.all(replies);
    } catch (error) {
      failure = isOutage(error) ? new StoreUnavailable(error) : error;
      throw failure;
    }
  }

  async function query(text, values) {
    if (failure) throw failure;
    const place = waiting.push([text, values]) - 1;
    if (isInTransaction && statementFor(text).isRowless) return [];
    departure ??= Promise.resolve().then(sendWaiting);
    return (await departure)[place];
  }

  return {
    query,
    begin() {
      isInTransaction = true;
      waiting.push(['begin']);
    },
    async commit() {
      await query('commit');
      isInTransaction = false;
    },
    async rollback() {
      if (failure instanceof StoreUnavailable) return;
      await send(client, ['rollback']);
      isInTransaction = false;
    },
    // A client that is lost, or may be stuck inside a transaction, is never lent again.
    release: () => client.release(isInTransaction || failure instanceof StoreUnavailable),
  };
}
