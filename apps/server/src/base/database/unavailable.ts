/** The database cannot be reached or cannot take work now, as opposed to refusing a query. */
export class DatabaseUnavailable extends Error {
  override name = 'DatabaseUnavailable';

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : undefined, { cause });
  }
}

const SQLITE_OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/;

export const isDatabaseOutage = (error: Error & { code?: string }): boolean =>
  error instanceof DatabaseUnavailable || SQLITE_OUTAGE.test(error.code ?? '');

/** Catches for a write that a read makes in passing, so that reads go on when the disk is full. */
export function ignoreOutage(error: Error): void {
  if (!isDatabaseOutage(error)) throw error;
}

export function ignoreUnlessOutage(error: Error): void {
  if (isDatabaseOutage(error)) throw error;
}
