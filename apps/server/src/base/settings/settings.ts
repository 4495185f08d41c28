import { join, resolve } from 'node:path';

import envPaths from 'env-paths';

import type { DatabaseLocation } from '../database/open';
import { OperatorError } from '../support/operator-error';
import { type ConfiguredBanks, listedFiles, readBanks, readCertificate, readKey } from './files';
import { unsafeCombinations } from './safety';
import { type Variables, variablesSchema } from './variables';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  database: DatabaseLocation;
  /** Null when none is given, and DATA_DIR holds none. */
  secretKey: string | null;
  /** Null in local mode. */
  publicUrl: string | null;
  tls: { cert: Buffer; key: Buffer } | null;
  trustProxy: string[] | null;
  mail: { url: string; from: string; team: string | null } | null;
  operatorContact: string | null;
  banks: ConfiguredBanks;
  ratesFiles: string[];
  /** Other origins that the web app calls. */
  appOrigins: string[];
  /** The database is a throw-away one: samples count as peers, and the demo bank answers for every bank. */
  sampleData: boolean;
  /** For one user, over all routes. */
  writesPerMinute: number;
}

export type Environment = Record<string, string | undefined>;

function readVariables(environment: Environment): Variables {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  const faults = unsafeCombinations(data);
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  return data;
}

export function readSettings(environment: Environment): Settings {
  const set = readVariables(environment);
  const dataDir = resolve(set.DATA_DIR ?? envPaths('mortgage-review', { suffix: '' }).data);
  return {
    host: set.HOST ?? '127.0.0.1',
    port: Number(set.PORT ?? 3000),
    dataDir,
    database: set.DATABASE_URL
      ? { url: set.DATABASE_URL }
      : { file: join(dataDir, 'mortgage-review.sqlite') },
    publicUrl: set.PUBLIC_URL ? new URL(set.PUBLIC_URL).origin : null,
    tls: set.TLS_CERT && set.TLS_KEY ? readCertificate(set.TLS_CERT, set.TLS_KEY) : null,
    trustProxy: set.TRUST_PROXY ?? null,
    mail: set.SMTP_URL
      ? {
          url: set.SMTP_URL,
          from: set.MAIL_FROM ?? 'Mortgage Review <no-reply@localhost>',
          team: set.TEAM_EMAIL ?? null,
        }
      : null,
    operatorContact: set.OPERATOR_CONTACT ?? null,
    banks: set.BANKS_FILE ? readBanks(set.BANKS_FILE) : {},
    ratesFiles: set.RATES_FILE ? listedFiles(set.RATES_FILE) : [],
    appOrigins: [set.EXPO_PUBLIC_API_URL, set.EXPO_PUBLIC_SENTRY_DSN].flatMap((url) =>
      url ? new URL(url).origin : [],
    ),
    secretKey: set.SECRET_KEY ?? readKey(dataDir),
    sampleData: false,
    writesPerMinute: 600,
  };
}
