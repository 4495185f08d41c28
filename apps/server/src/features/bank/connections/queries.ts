import type { Db } from '../../../base/database/tables';

export const connectionsOf = (db: Db, userId: string) =>
  db.selectFrom('connections').selectAll().where('userId', '=', userId).orderBy('bankCode');

export const connectionTo = (db: Db, userId: string, bankCode: string) =>
  connectionsOf(db, userId).where('bankCode', '=', bankCode).executeTakeFirst();

export const signingsOf = (db: Db, userId: string) =>
  db.selectFrom('signings').selectAll().where('userId', '=', userId);

/** Every consent that may still be alive. An attempt that has ended has had its own revoked. */
export const liveConsentsOf = async (db: Db, userId: string) => [
  ...(await connectionsOf(db, userId).execute()),
  ...(await signingsOf(db, userId).where('status', '=', 'pending').execute()),
];

/** Only one caller gets the row, so an attempt ends once. */
export const takePendingSigning = (trx: Db, id: string) =>
  trx
    .deleteFrom('signings')
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
