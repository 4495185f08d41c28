import type { BankConnection, Language, SigningStatus, SyncResult } from '@mortgage-review/core';

import type { ConnectionRow, Db } from '../../../base/database/tables';
import { found } from '../../../base/http/refusals';
import { isoTime } from '../../../base/support/time';
import type { StoredLoans } from '../sync/store-loans';
import { bankNameOf } from './banks';
import { describeAbsences, describeEmptiness } from './loan-news';
import { connectionsOf, signingsOf } from './queries';
import { describeTrouble, type Trouble } from './trouble';

type Link = Pick<ConnectionRow, 'bankCode' | 'trouble'>;

const troubleOf = ({ trouble }: Link): Trouble | null => (trouble === null ? null : JSON.parse(trouble));

function messageOf(link: Link, language: Language): string | undefined {
  const trouble = troubleOf(link);
  return trouble ? describeTrouble(trouble, bankNameOf(link.bankCode), language) : undefined;
}

export async function presentConnections(
  db: Db,
  userId: string,
  language: Language,
): Promise<BankConnection[]> {
  const connections = await connectionsOf(db, userId).execute();
  if (connections.length === 0) return [];
  const loans = await db
    .selectFrom('loans')
    .select(['connectionId', 'loanNumber', 'state'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();

  return connections.map((row) => {
    const bankName = bankNameOf(row.bankCode);
    const error = messageOf(row, language) ?? null;
    const own = loans.filter(({ connectionId }) => connectionId === row.id);
    return {
      id: row.id,
      bankCode: row.bankCode,
      bankName,
      method: row.method,
      status: row.status,
      sample: row.sample === 1,
      lastSyncAt: isoTime(row.lastSyncAt),
      error,
      whyEmpty: error === null ? describeEmptiness(own, bankName, language) : null,
    };
  });
}

/** A signing that has completed is the connection with its id. */
export async function presentSigning(
  db: Db,
  userId: string,
  id: string,
  language: Language,
): Promise<SigningStatus> {
  const signing = await signingsOf(db, userId).where('id', '=', id).executeTakeFirst();
  const link = signing ?? found(await connectionsOf(db, userId).where('id', '=', id).executeTakeFirst());
  return {
    status: signing?.status ?? 'complete',
    message: messageOf(link, language),
    ...(troubleOf(link)?.kind === 'not-started' && { notStarted: true }),
  };
}

export function presentSync(
  row: ConnectionRow,
  stored: StoredLoans | null | undefined,
  language: Language,
): SyncResult['connections'][number] {
  const absences = stored ? describeAbsences(stored, bankNameOf(row.bankCode), language) : [];
  const message = [messageOf(row, language) ?? [], absences].flat().join(' ');
  return { id: row.id, bankCode: row.bankCode, ok: !row.failing, message: message || undefined };
}
