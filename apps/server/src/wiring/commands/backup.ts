import { existsSync, renameSync, rmSync } from 'node:fs';

import { sql } from 'kysely';

import { addChecksum } from '../../base/database/backup-file';
import { copyDatabase, holdsData } from '../../base/database/copy';
import { formatOf, migrate } from '../../base/database/migrate';
import { connect, nameOf, using } from '../../base/database/open';
import type { Db } from '../../base/database/tables';
import { type Environment, readSettings } from '../../base/settings/settings';
import { counted, OperatorError, reasonOf } from '../../base/support/operator-error';
import { existingDatabase } from './existing-database';

function removeSqliteFiles(file: string): void {
  for (const ending of ['', '-journal', '-wal', '-shm']) rmSync(file + ending, { force: true });
}

/** In the source's own format, since a server of an earlier release may be running on it. */
const writeCopy = (source: Db, format: string, file: string) =>
  using(connect({ file }), async (target) => {
    // With no log, the backup can be read from a read-only disk.
    await sql`pragma journal_mode = delete`.execute(target);
    await migrate(target, { format });
    return copyDatabase(source, target);
  });

/** A backup is an SQLite file whichever database it came from, so it also moves data between the two. */
export async function backUp(environment: Environment, file: string): Promise<void> {
  const database = existingDatabase(readSettings(environment));
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);

  // An interrupted backup must not look like a finished one.
  const partial = `${file}.partial`;
  try {
    removeSqliteFiles(partial);
    const count = await using(connect(database), async (source) => {
      const format = await formatOf(source);
      if (!format || !(await holdsData(source)))
        throw new Error(`the database ${nameOf(database)} has no accounts. Check DATA_DIR or DATABASE_URL`);
      return writeCopy(source, format, partial);
    });
    await addChecksum(partial);
    renameSync(partial, file);
    console.log(
      `Backed up ${counted(count, 'account')} to ${file}. The secret key is not in it: keep that too.`,
    );
  } catch (error) {
    if (existsSync(partial)) removeSqliteFiles(partial);
    throw new OperatorError(`No backup was written to ${file}: ${reasonOf(error)}.`);
  }
}
