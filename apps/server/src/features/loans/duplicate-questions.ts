import type { Db } from '../../base/database/tables';
import { isFetched } from './loan';

/** With no fetched loan left, there is none that a typed loan could be a copy of. */
export async function updateQuestions(trx: Db, userId: string): Promise<void> {
  const loans = await trx
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', userId)
    .where('state', '=', 'open')
    .execute();
  if (loans.some(isFetched) || !loans.some(({ maybeDuplicate }) => maybeDuplicate)) return;
  await trx.updateTable('loans').set({ maybeDuplicate: 0 }).where('userId', '=', userId).execute();
}
