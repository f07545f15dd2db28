import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const belongsTo = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

async function createTables({ schema }: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  const table = (name: string) => schema.createTable(name);
  const owned = (name: string) => table(name).addColumn('owner', 'text', belongsTo('account.id'));
  const expiring = (name: string) => table(name).addColumn('expires_at', 'bigint', required);
  const index = (name: string, ...columns: string[]) =>
    schema
      .createIndex(`${name}_by_${columns.join('_')}`)
      .on(name)
      .columns(columns);

  const steps = [
    table('server').addColumn('name', 'text', key).addColumn('value', 'text', required),
    table('account')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text')
      .addColumn('seq', 'bigint', required)
      .addColumn('row_count', 'integer', required)
      .addColumn('byte_count', 'bigint', required),
    owned('identity')
      .addColumn('provider', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('apple_token', 'text')
      .addPrimaryKeyConstraint('identity_key', ['provider', 'subject']),
    owned('session').addColumn('id', 'text', key).addColumn('expires_at', 'bigint', required),
    table('refresh_token')
      .addColumn('hash', 'text', key)
      .addColumn('session_id', 'text', belongsTo('session.id'))
      .addColumn('next_hash', 'text'),
    expiring('nonce').addColumn('hash', 'text', key),
    expiring('email_code')
      .addColumn('hash', 'text', key)
      .addColumn('address_hash', 'text', required),
    expiring('email_limit')
      .addColumn('address_hash', 'text', key)
      .addColumn('requests', 'integer', required)
      .addColumn('tries', 'integer', required),
    index('identity', 'owner'),
    index('session', 'owner'),
    index('refresh_token', 'session_id'),
    index('email_code', 'address_hash'),
    ...['session', 'nonce', 'email_code', 'email_limit'].map((name) => index(name, 'expires_at')),
    ...['workplace', 'shift', 'recurring_item', 'tax_profile', 'settings', 'entry'].flatMap(
      (name) => [
        owned(name)
          .addColumn('id', 'text', required)
          .addColumn('seq', 'bigint', required)
          .addColumn('updated_at', 'bigint', required)
          .addColumn('bytes', 'integer', required)
          .addColumn('doc', 'text', required)
          .addPrimaryKeyConstraint(`${name}_key`, ['owner', 'id']),
        index(name, 'owner', 'seq'),
      ],
    ),
  ];
  for (const step of steps) await step.execute();
}

/** In the order of their names. A released one is never edited. */
export const migrations: Record<string, Migration> = {
  // Kysely wraps a migration in a transaction only on PostgreSQL.
  '001-tables': {
    up: (db) => (db.isTransaction ? createTables(db) : db.transaction().execute(createTables)),
  },
};
