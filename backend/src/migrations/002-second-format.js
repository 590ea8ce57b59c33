import { isEmail, plainEmail } from '@hov-declare/core/email';
import { REFERENCE_COUNT, referenceFor } from '@hov-declare/core/reference';
import { sql } from 'kysely';

const BATCH_SIZE = 10_000;
// It shares no factor with the count of references, so stepping by it never meets one twice.
const REFERENCE_STEP = 33_914_991_547;
const JSON_ELEMENTS = { postgres: 'jsonb_array_elements', sqlite: 'json_each' };

const required = (column) => column.notNull();
const orElse = (value) => (column) => column.notNull().defaultTo(value);

function tables(schema) {
  const add = (table, ...column) => schema.alterTable(table).addColumn(...column);
  return [
    add('declarations', 'reference', 'text'),
    // What was declared, for support's lookups and History's filter.
    add('cover', 'plate', 'text'),
    add('cover', 'plate_state', 'text'),
    add('cover', 'account_number', 'text'),
    add('cover', 'reference', 'text'),
    // The toll account that verified it, and whether its transponder was taken from this user.
    add('vehicles', 'account_number', 'text'),
    add('vehicles', 'released', 'integer', orElse(0)),
    // A key now belongs to any write. `checked` is 0 if the toll program could not be asked.
    schema.alterTable('idempotency_keys').renameColumn('declaration_id', 'record_id'),
    add('idempotency_keys', 'kind', 'text', orElse('declaration')),
    add('idempotency_keys', 'checked', 'integer', orElse(1)),
    // For writes that end their own token. The id is a digest of the token and the key.
    schema
      .createTable('receipts')
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('fingerprint', 'text', required)
      .addColumn('created_at', 'bigint', required),
    // Transponders whose vehicles are still to be verified again, after the write with this id.
    schema
      .createTable('rechecks')
      .addColumn('transponder_number', 'text', required)
      .addColumn('write_id', 'text', required)
      .addColumn('account_number', 'text')
      .addPrimaryKeyConstraint('rechecks_key', ['transponder_number', 'write_id']),
  ];
}

const indexes = (schema) => [
  schema.createIndex('declarations_by_reference').on('declarations').column('reference').unique(),
  // It holds the whole answer to a crossing, which then costs one lookup in place of four.
  schema.dropIndex('cover_by_transponder_number'),
  schema
    .createIndex('cover_by_transponder_number')
    .on('cover')
    .columns(['transponder_number', 'live_until', 'start_at', 'declaration_id', 'reference']),
  ...['plate', 'account_number'].map((column) =>
    schema
      .createIndex(`cover_by_${column}`)
      .on('cover')
      .columns([column, 'start_at', 'declaration_id']),
  ),
];

async function* batchesOf(query) {
  let rows = [];
  do {
    rows = await query
      .where('id', '>', rows.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_SIZE);
}

async function giveReferences(db, elementsOf) {
  let number = Math.floor(Math.random() * REFERENCE_COUNT);
  const nextReference = () => referenceFor((number = (number + REFERENCE_STEP) % REFERENCE_COUNT));
  for await (const rows of batchesOf(db.selectFrom('declarations').select('id'))) {
    const pairs = JSON.stringify(rows.map(({ id }) => [id, nextReference()]));
    await sql`update declarations set reference = pair.value ->> 1
      from ${elementsOf}(${pairs}) as pair where declarations.id = pair.value ->> 0`.execute(db);
  }
}

// Which account a past declaration was on is not known, so it gets the one that lists it today.
async function describeCover(db, elementsOf, kind) {
  const listedAccount = (table) => sql`(select account_number from toll_transponders as listed
    where listed.transponder_number = ${sql.table(table)}.transponder_number)`;
  const copies = kind === 'postgres' ? sql`vehicles::jsonb` : sql`vehicles`;
  const declared = (field) => sql`(select copy.value ->> ${sql.lit(field)}
    from declarations, ${elementsOf}(${copies}) as copy
    where declarations.id = cover.declaration_id and copy.value ->> 'id' = cover.vehicle_id)`;
  await sql`update cover set plate = ${declared('plate')}, plate_state = ${declared('plateState')},
    account_number = ${listedAccount('cover')},
    reference = (select reference from declarations where id = cover.declaration_id)`.execute(db);
  await sql`update vehicles set account_number = ${listedAccount('vehicles')}
    where verification = 'verified'`.execute(db);
  await sql`insert into rechecks (transponder_number, write_id)
    select distinct transponder_number, 'upgrade' from vehicles
    where verification <> 'rejected' and account_number is null`.execute(db);
}

// Where the plain address is taken, the account keeps its spelling, and still signs in with it.
async function cleanEmails(db) {
  const users = db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('password_hash', 'is not', null);
  for await (const rows of batchesOf(users)) {
    for (const { id, email } of rows) {
      const plain = plainEmail(email);
      if (plain === email || !isEmail(plain)) continue;
      if (await users.where('email', '=', plain).executeTakeFirst()) continue;
      await db.updateTable('users').set({ email: plain }).where('id', '=', id).execute();
    }
  }
}

export async function up(db, kind) {
  const elementsOf = sql.raw(JSON_ELEMENTS[kind]);
  for (const step of tables(db.schema)) await step.execute();
  await giveReferences(db, elementsOf);
  await describeCover(db, elementsOf, kind);
  await cleanEmails(db);
  for (const step of indexes(db.schema)) await step.execute();
}
