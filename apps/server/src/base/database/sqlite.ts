import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteAdapter, SqliteDialect } from 'kysely';

export const IN_MEMORY = ':memory:';

/** How long to wait for another process's lock. No request is served meanwhile. */
export const BUSY_TIMEOUT = 2000;

const MOST_STATEMENTS = 500;

/** SQLite can roll back a schema change, though Kysely assumes not. A crash must not leave half a migration. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class DurableSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrations();
  }
}

function createForOwnerOnly(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY) createForOwnerOnly(file);
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');

  // Kysely would prepare each statement anew, which costs more than running most of them.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(text: string) {
    const statement = statements.get(text) ?? sqlite.prepare(text);
    if (statements.size === MOST_STATEMENTS) statements.clear();
    statements.set(text, statement);
    return statement;
  }

  return new DurableSqliteDialect({
    database: {
      prepare,
      close: () => sqlite.close(),
      get inTransaction() {
        return sqlite.inTransaction;
      },
    },
  });
}
