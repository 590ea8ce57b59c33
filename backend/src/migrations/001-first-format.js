import { sql } from 'kysely';

// Instants are epoch milliseconds and flags are 0 or 1, which SQLite and PostgreSQL read alike.
const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete('cascade');

const tables = (schema) => [
  schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('password_hash', 'text')
    .addColumn('toll_account_number', 'text', (column) => column.unique())
    .addColumn('biometric_enabled', 'integer', required)
    .addColumn('terms_accepted_at', 'bigint', required)
    .addColumn('created_at', 'bigint', required),
  schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', partOf('users.id'))
    .addColumn('last_used_at', 'bigint', required),
  schema
    .createTable('vehicles')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', partOf('users.id'))
    .addColumn('transponder_number', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('plate_state', 'text', required)
    .addColumn('nickname', 'text')
    .addColumn('verification', 'text', required)
    .addColumn('reject_reason', 'text')
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('vehicles_user_plate', ['user_id', 'plate', 'plate_state'])
    .addUniqueConstraint('vehicles_transponder_user', ['transponder_number', 'user_id']),
  // `vehicles` and `extensions` are JSON. When an account is deleted, `user_id` is emptied and
  // `retained_at` starts the retention period.
  schema
    .createTable('declarations')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', (column) => column.references('users.id'))
    .addColumn('vehicles', 'text', required)
    .addColumn('occupants', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('start_at', 'bigint', required)
    .addColumn('end_at', 'bigint', required)
    .addColumn('cancelled_at', 'bigint')
    .addColumn('extensions', 'text', required)
    .addColumn('live_until', 'bigint', required)
    .addColumn('retained_at', 'bigint'),
  // One row per declared vehicle, for looking declarations up by transponder.
  schema
    .createTable('cover')
    .addColumn('declaration_id', 'text', partOf('declarations.id'))
    .addColumn('vehicle_id', 'text', required)
    .addColumn('transponder_number', 'text', required)
    .addColumn('start_at', 'bigint', required)
    .addColumn('live_until', 'bigint', required)
    .addPrimaryKeyConstraint('cover_key', ['declaration_id', 'vehicle_id']),
  schema
    .createTable('idempotency_keys')
    .addColumn('user_id', 'text', partOf('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('declaration_id', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addPrimaryKeyConstraint('idempotency_keys_key', ['user_id', 'key']),
  schema
    .createTable('failures')
    .addColumn('key', 'text', key)
    .addColumn('failures', 'integer', required)
    .addColumn('expires_at', 'bigint', required),
  schema
    .createTable('toll_accounts')
    .addColumn('account_number', 'text', key)
    .addColumn('active', 'integer', required)
    .addColumn('good_standing', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('username', 'text', (column) => column.unique())
    .addColumn('password_hash', 'text'),
  schema
    .createTable('toll_transponders')
    .addColumn('transponder_number', 'text', key)
    .addColumn('account_number', 'text', partOf('toll_accounts.account_number'))
    .addColumn('plate', 'text', required)
    .addColumn('plate_state', 'text', required),
  schema
    .createTable('settings')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required),
];

function indexes(schema) {
  const index = (table, ...columns) =>
    schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns);
  return [
    // A toll-website user's email is only a label, and may equal an app user's.
    index('users', 'email').unique().where(sql.ref('password_hash'), 'is not', null),
    index('sessions', 'user_id'),
    // Settles races between users for one transponder.
    index('vehicles', 'transponder_number')
      .unique()
      .where(sql.ref('verification'), '=', 'verified'),
    index('declarations', 'user_id', 'start_at', 'id'),
    index('declarations', 'start_at', 'id'),
    index('declarations', 'retained_at').where('retained_at', 'is not', null),
    index('cover', 'transponder_number', 'live_until'),
    index('idempotency_keys', 'created_at'),
    index('toll_transponders', 'account_number'),
  ];
}

export async function up({ schema }) {
  for (const step of [...tables(schema), ...indexes(schema)]) await step.execute();
}
