// Only what SQLite and PostgreSQL store alike: text, and numbers.
export type Flag = 0 | 1;
export type Instant = number;
export type Json = string;
/** Encrypted with the server's key. */
export type Sealed = string & { readonly sealed?: true };

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Each table's primary key. */
export type Keys<Tables> = { [Name in keyof Tables]: (keyof Tables[Name] & string)[] };
