import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { copyDatabase } from '../../src/base/database/copy';
import { formatOf, migrate } from '../../src/base/database/migrate';
import { connect, using } from '../../src/base/database/open';
import { startApi } from './api';
import { POSTGRES_URL, scratchFolder, scratchPostgres } from './database';

/**
 * The API on a release's database, which `prepare` may add to first. On PostgreSQL the rows are stored in that
 * release's format, so that the migrations run there too.
 */
export async function startOnRelease(t, release, { prepare = async (_db) => {}, ...options } = {}) {
  const DATA_DIR = scratchFolder(t);
  const file = join(DATA_DIR, 'released.sqlite');
  copyFileSync(new URL(`../fixtures/${release}.sqlite`, import.meta.url), file);
  const url = POSTGRES_URL && (await scratchPostgres(t));
  await using(connect({ file }), async (released) => {
    await prepare(released);
    if (!url) return;
    await using(connect({ url }), async (db) => {
      await migrate(db, { format: await formatOf(released) });
      await copyDatabase(released, db);
    });
  });
  return startApi(t, {
    database: url ? { url } : { file },
    environment: { DATA_DIR },
    catchMail: true,
    ...options,
  });
}
