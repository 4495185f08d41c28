import { type Day, daysAfter, stockholmDay } from '@mortgage-review/core';
import { sql } from 'kysely';

import type { UserRow } from '../../base/database/tables';
import type { Settings } from '../../base/settings/settings';

// Anyone can make accounts on a public server, so it takes time and a mailbox each to become a peer.
const DAYS_BEFORE_COUNTING = 7;

/** Addresses that differ only after a `+` are one household. */
export const mailboxOf = ({ publicUrl }: Settings, email: string): string =>
  publicUrl ? email.replace(/\+[^@]*/, '') : email;

/** The condition for every account of these households. */
export function hasMailboxIn({ publicUrl }: Settings, mailboxes: string[]) {
  const patterns = publicUrl ? mailboxes.map((it) => it.replace(/[!%_]/g, '!$&').replace('@', '+%@')) : [];
  const conditions = [
    sql`email in (${sql.join(mailboxes)})`,
    ...patterns.map((pattern) => sql`email like ${pattern} escape '!'`),
  ];
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`;
}

/** For one build: says whether an account counts, and lets each household in once. */
export function admission(
  settings: Settings,
  today: Day,
): (user: Pick<UserRow, 'email' | 'createdAt'>) => boolean {
  if (!settings.publicUrl) return () => true;
  const latestStart = daysAfter(today, -DAYS_BEFORE_COUNTING);
  const admitted = new Set<string>();
  return ({ email, createdAt }) => {
    const mailbox = mailboxOf(settings, email);
    if (admitted.has(mailbox) || stockholmDay(createdAt) > latestStart) return false;
    admitted.add(mailbox);
    return true;
  };
}
