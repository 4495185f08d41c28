import type { Kysely } from 'kysely';
import { BANK_KEYS, type BankTables } from './bank';
import { MORTGAGE_KEYS, type MortgageTables } from './mortgage';
import { OPERATION_KEYS, type OperationTables } from './operation';

export type * from './bank';
export { type Flag, flag } from './columns';
export type * from './mortgage';
export type * from './operation';

export type Tables = MortgageTables & BankTables & OperationTables;
export type Db = Kysely<Tables>;

/** A table comes after those that it refers to. The ones left out are rebuilt at start. */
export const TABLE_KEYS = { ...MORTGAGE_KEYS, ...BANK_KEYS, ...OPERATION_KEYS };
