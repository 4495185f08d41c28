import { chmodSync, copyFileSync, existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bytesAreWhole, isSqliteFile, pagesAreWhole } from '../../base/database/backup-file';
import { copyDatabase } from '../../base/database/copy';
import { formatOf, migrate } from '../../base/database/migrate';
import { connect, openDatabase, using } from '../../base/database/open';
import { acceptsKey, storedFingerprint } from '../../base/database/server-key';
import type { Db } from '../../base/database/tables';
import { type Environment, readSettings, type Settings } from '../../base/settings/settings';
import { counted, OperatorError, reasonOf } from '../../base/support/operator-error';
import { describeWrongKey, givenSecrets } from '../key';

const NOT_A_BACKUP = 'it is missing, or is not a backup of Mortgage Review';
const DAMAGED = 'it is damaged, or was not copied whole. Use another copy';

/** The backup itself is only read. A copy in `folder` is checked, and brought to this release's format. */
async function readBackup(file: string, folder: string, work: (backup: Db) => Promise<void>): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile() || !(await isSqliteFile(file)))
    throw new Error(NOT_A_BACKUP);
  const copy = join(folder, 'backup');
  for (const ending of ['', '-wal'].filter((ending) => existsSync(file + ending))) {
    copyFileSync(file + ending, copy + ending);
    chmodSync(copy + ending, 0o600);
  }
  if (!(await bytesAreWhole(copy))) throw new Error(DAMAGED);

  await using(connect({ file: copy }), async (backup) => {
    if (!(await pagesAreWhole(backup))) throw new Error(DAMAGED);
    if (!(await formatOf(backup))) throw new Error(NOT_A_BACKUP);
    await migrate(backup);
    await work(backup);
  });
}

async function restoreInto(target: Db, backup: Db, settings: Settings): Promise<void> {
  const secrets = givenSecrets(settings);
  const hasKey = await acceptsKey(backup, secrets);
  // A server that is running there would drop all that its key cannot open.
  if ((await storedFingerprint(target)) && !(hasKey && (await acceptsKey(target, secrets))))
    throw new Error(
      "the database is in use under another key than the backup's. Restore into a new DATA_DIR or a new database",
    );
  console.log(`Restored ${counted(await copyDatabase(backup, target), 'account')}.`);
  if (!hasKey) console.error(`The server cannot start yet. ${await describeWrongKey(target, settings)}`);
}

export async function restore(environment: Environment, file: string): Promise<void> {
  const settings = readSettings(environment);
  let folder: string | undefined;
  try {
    folder = mkdtempSync(join(tmpdir(), 'mortgage-review-'));
    await readBackup(file, folder, async (backup) => {
      const { db } = await openDatabase(settings.database);
      await using(db, (target) => restoreInto(target, backup, settings));
    });
  } catch (error) {
    const isDamage = /^SQLITE_(CORRUPT|NOTADB)/.test((error as NodeJS.ErrnoException).code ?? '');
    throw new OperatorError(`Nothing was restored from ${file}: ${isDamage ? DAMAGED : reasonOf(error)}.`);
  } finally {
    if (folder) rmSync(folder, { recursive: true });
  }
}
