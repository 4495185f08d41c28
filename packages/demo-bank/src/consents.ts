import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import { type Day, stockholmDay } from '@mortgage-review/core';

export interface Signing {
  scaStatus: string;
  bankIdHintCode?: string;
}

export interface Consent {
  /** Opens this consent's pages. It is the autostart token, and gives no access to the API. */
  token: string;
  createdAt: number;
  /** When the first of the consents that this one renews was made. */
  firstCreatedAt?: number;
  validTo: Day;
  signing: Signing;
  /** The rates changed on the page, by loan number. */
  rates: Record<string, number>;
  unattendedReads: { day: Day; count: number };
  returnUrl?: string;
}

export const SIGNED: Signing = { scaStatus: 'finalised' };
export const CANCELLED: Signing = { scaStatus: 'failed', bankIdHintCode: 'userCancel' };
const WAITING: Signing = { scaStatus: 'started', bankIdHintCode: 'outstandingTransaction' };
const TIMED_OUT: Signing = { scaStatus: 'failed', bankIdHintCode: 'expiredTransaction' };

export const MOST_CONSENTS = 1000;
const SIGNING_MS = 3 * 60_000;

const isSigned = ({ signing }: Consent) => ['finalised', 'exempted'].includes(signing.scaStatus);

/** The file lies beside the server's database, which holds no readable consent id either. */
const keyOf = (consentId: string) => createHash('sha256').update(consentId).digest('base64url');

function load(file: string): Map<string, Consent> {
  try {
    return new Map(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    // It is only sample data: without the file, users are asked to reconnect.
    return new Map();
  }
}

export class Consents {
  private readonly byKey: Map<string, Consent>;

  constructor(
    private readonly now: () => number,
    private readonly file?: string,
  ) {
    this.byKey = file ? load(file) : new Map();
  }

  today = (): Day => stockholmDay(this.now());
  all = (): Consent[] => [...this.byKey.values()];
  withId = (consentId: string): Consent | undefined => this.byKey.get(keyOf(consentId));
  withToken = (token: unknown): Consent | undefined => this.all().find((consent) => consent.token === token);

  /** Returns the new consent's id. One that renews another has the same loans. */
  add(validTo: Day, returnUrl?: string, renewed?: Consent): string {
    if (this.byKey.size >= MOST_CONSENTS) this.dropOne();
    const consentId = randomUUID();
    this.byKey.set(keyOf(consentId), {
      token: randomUUID(),
      createdAt: this.now(),
      firstCreatedAt: renewed?.firstCreatedAt ?? renewed?.createdAt,
      validTo,
      signing: WAITING,
      rates: { ...renewed?.rates },
      unattendedReads: { day: this.today(), count: 0 },
      returnUrl,
    });
    this.save();
    return consentId;
  }

  update(consent: Consent, change: Partial<Consent>): void {
    Object.assign(consent, change);
    this.save();
  }

  remove(consentId: string): void {
    this.byKey.delete(keyOf(consentId));
    this.save();
  }

  signingOf(consent: Consent): Signing {
    const isOpen = !isSigned(consent) && consent.signing.scaStatus !== 'failed';
    return isOpen && this.now() - consent.createdAt >= SIGNING_MS ? TIMED_OUT : consent.signing;
  }

  statusOf(consent: Consent): 'received' | 'rejected' | 'valid' | 'expired' {
    if (isSigned(consent)) return consent.validTo < this.today() ? 'expired' : 'valid';
    return this.signingOf(consent).scaStatus === 'failed' ? 'rejected' : 'received';
  }

  /** The oldest, but a working consent only when all are. */
  private dropOne(): void {
    const entries = [...this.byKey];
    const [key = ''] = entries.find(([, consent]) => !isSigned(consent)) ?? entries[0] ?? [];
    this.byKey.delete(key);
  }

  private save(): void {
    if (!this.file) return;
    const draft = `${this.file}.${process.pid}`;
    writeFileSync(draft, JSON.stringify([...this.byKey]), { mode: 0o600 });
    renameSync(draft, this.file);
  }
}
