import { BlockList, isIP } from 'node:net';

import pg from 'pg';

import type { Variables } from './variables';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '').toLowerCase();
  const family = isIP(bare);
  return family === 0 ? bare === 'localhost' : LOOPBACK.check(bare, family === 4 ? 'ipv4' : 'ipv6');
}

function isMailProtected(address: string): boolean {
  const { protocol, hostname, searchParams } = new URL(address);
  const isOn = (option: string) => searchParams.get(option) === 'true';
  const upgrades = isOn('requireTLS') && !isOn('ignoreTLS') && !isOn('opportunisticTLS');
  return isLoopback(hostname) || protocol === 'smtps:' || upgrades;
}

function databaseFault(connectionString: string): string | false {
  try {
    // The driver's own reading, since the host and TLS can also be given as parameters.
    const { host, ssl } = new pg.Client({ connectionString });
    const isProtected = host.startsWith('/') || isLoopback(host) || Boolean(ssl);
    return !isProtected && 'DATABASE_URL is not on loopback, so it needs TLS: add ?sslmode=verify-full.';
  } catch {
    return 'DATABASE_URL cannot be read. Check its form, and any certificate file that it names.';
  }
}

/** Every combination that would put users' data at risk, in words for the operator. */
export function unsafeCombinations(variables: Variables): string[] {
  const { HOST, PUBLIC_URL, TLS_CERT, TLS_KEY, TRUST_PROXY, SMTP_URL, MAIL_FROM, DATABASE_URL, SECRET_KEY } =
    variables;
  const unencrypted = !TLS_CERT && !TLS_KEY && !TRUST_PROXY;
  const needsTls = 'needs TLS: set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy provides it.';
  return [
    !TLS_CERT !== !TLS_KEY && 'TLS_CERT and TLS_KEY must be set together.',
    PUBLIC_URL && unencrypted && `PUBLIC_URL ${needsTls}`,
    PUBLIC_URL && !SMTP_URL && 'PUBLIC_URL needs SMTP_URL, to mail the sign-in codes.',
    PUBLIC_URL && !MAIL_FROM && 'PUBLIC_URL needs MAIL_FROM, the sender of the sign-in codes.',
    HOST && !isLoopback(HOST) && unencrypted && `A HOST other than loopback ${needsTls}`,
    SMTP_URL &&
      !isMailProtected(SMTP_URL) &&
      'SMTP_URL is not on loopback, so it needs TLS: use smtps://, or add ?requireTLS=true.',
    DATABASE_URL && databaseFault(DATABASE_URL),
    DATABASE_URL && !SECRET_KEY && 'DATABASE_URL needs SECRET_KEY, the same on every server.',
  ].filter((fault): fault is string => Boolean(fault));
}
