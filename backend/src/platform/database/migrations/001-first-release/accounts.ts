import type { Db } from '../../database';
import { ownedBy, primaryKey, required } from '../columns';

export async function createAccountTables({ schema }: Db) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('deviceName', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('codeLedgers')
    .addColumn('addressKey', 'text', primaryKey)
    .addColumn('codes', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('addressApprovals')
    .addColumn('sessionId', 'text', (column) => ownedBy('sessions')(column).primaryKey())
    .addColumn('addressKey', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('rateLimits')
    .addColumn('bucket', 'text', primaryKey)
    .addColumn('spentAt', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
