import { statSync } from 'node:fs';

import type { DatabaseLocation } from '../../base/database/open';
import type { Settings } from '../../base/settings/settings';
import { OperatorError } from '../../base/support/operator-error';

/** For a command that must not create one. */
export function existingDatabase({ database }: Settings): DatabaseLocation {
  if ('file' in database && !statSync(database.file, { throwIfNoEntry: false })?.size)
    throw new OperatorError(`There is no database at ${database.file}. Check DATA_DIR.`);
  return database;
}
