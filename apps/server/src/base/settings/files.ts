import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createSecureContext } from 'node:tls';

import { LENDERS, SIGN_METHODS } from '@mortgage-review/core';
import * as z from 'zod';

import { OperatorError, reasonOf } from '../support/operator-error';
import { isLoopback } from './safety';

/** Puts the setting's name before whatever goes wrong in `read`. */
function naming<Value>(setting: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new OperatorError(`${setting}: ${reasonOf(error)}`);
  }
}

export const keyFileIn = (dataDir: string): string => join(dataDir, 'secret-key');

export const readKey = (dataDir: string): string | null =>
  naming('DATA_DIR', () => {
    const file = keyFileIn(dataDir);
    if (!existsSync(file)) return null;
    const key = readFileSync(file, 'utf8').trim();
    if (!key) throw new Error(`${file} is empty. Put the key back, or remove the file if the key is lost.`);
    return key;
  });

export const createKey = (dataDir: string): string =>
  naming('DATA_DIR', () => {
    const key = randomBytes(32).toString('hex');
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(keyFileIn(dataDir), key, { flag: 'wx', mode: 0o600, flush: true });
    return key;
  });

/** Split by commas, or as in PATH, unless the whole is one file's name. */
export const listedFiles = (list: string): string[] =>
  existsSync(list) ? [list] : list.split(new RegExp(`\\s*[,${delimiter}]\\s*`)).filter(Boolean);

export function readCertificate(certFile: string, keyFile: string) {
  const cert = naming('TLS_CERT', () => readFileSync(certFile));
  const key = naming('TLS_KEY', () => readFileSync(keyFile));
  naming('TLS_CERT and TLS_KEY must be a PEM certificate and its key', () =>
    createSecureContext({ cert, key }),
  );
  return { cert, key };
}

function isSafeBankAddress(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}

const banksSchema = z.record(
  z.string(),
  z.object({
    url: z.string().refine(isSafeBankAddress, 'must be an https address (http only on loopback)'),
    method: z.enum(SIGN_METHODS).optional(),
  }),
);

export type ConfiguredBanks = z.infer<typeof banksSchema>;

export const readBanks = (file: string): ConfiguredBanks =>
  naming('BANKS_FILE', () => {
    const { data, error } = banksSchema.safeParse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
    if (error)
      throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '));
    const unknown = Object.keys(data).find((code) => !LENDERS.some((lender) => lender.code === code));
    if (unknown !== undefined)
      throw new Error(`"${unknown}" is not a listed bank's code, such as sbab or danske-bank`);
    return data;
  });
