import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, createTransform, type MigrationManifest, type PersistConfig } from 'redux-persist';

import type { Answers } from '../api';
import { answersOfVersion2 } from './migrations/version-2';
import { KEPT_SLICES, type StoreState } from './reducer';

/** Raise this, and add a migration below, whenever cache-schema.ts changes shape. A test holds you to it. */
const VERSION = 2;

const MIGRATIONS: MigrationManifest = {
  2: (stored) => {
    const { answers = {} } = stored as { answers?: Answers };
    return stored && { ...stored, answers: answersOfVersion2(answers) };
  },
};

const KEPT_KEYS = KEPT_SLICES.map(({ reducerPath }) => reducerPath);

function checksumOf(value: unknown): number {
  const text = JSON.stringify(value) ?? '';
  let sum = 0;
  for (let at = 0; at < text.length; at++) sum = (Math.imul(sum, 31) + text.charCodeAt(at)) | 0;
  return sum;
}

// Proves that a slice is exactly as this version wrote it, without loading the schemas at launch.
const sealed = createTransform<unknown, { value: unknown; checksum: number }>(
  (value) => ({ value, checksum: checksumOf(value) }),
  ({ value, checksum }) => {
    if (value === undefined || checksum !== checksumOf(value)) throw new Error('The cache is damaged');
    return value;
  },
  { blacklist: ['_persist'] },
);

const upgrade = createMigrate(MIGRATIONS);

/** A cache that cannot be read, or that a later release wrote, is dropped: the server has it all. */
export const cacheConfig: PersistConfig<StoreState> = {
  key: 'cache',
  version: VERSION,
  storage: AsyncStorage,
  whitelist: KEPT_KEYS,
  transforms: [sealed],
  migrate: async (stored, version) =>
    stored && stored._persist.version <= version ? upgrade(stored, version) : undefined,
  // A full disk costs only the offline copy.
  writeFailHandler: () => undefined,
};
