import type { Tables } from './tables';

type SealedColumnOf<Row> = {
  [Column in keyof Row]: 'sealed' extends keyof NonNullable<Row[Column]> ? Column : never;
}[keyof Row];

/** Where the server's key has been used. A table with a `Sealed` column that is missing here is a type error. */
export const SEALED_COLUMNS: {
  [Name in keyof Tables as SealedColumnOf<Tables[Name]> extends never ? never : Name]: SealedColumnOf<
    Tables[Name]
  >;
} = { connections: 'consent', revocations: 'consent', signings: 'consent', outbox: 'message' };
