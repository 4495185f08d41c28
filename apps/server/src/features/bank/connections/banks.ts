import { join } from 'node:path';

import { type Bank, LENDERS, type Lender } from '@mortgage-review/core';
import { type DemoBank, startDemoBank } from '@mortgage-review/demo-bank';

import { type BankConnector, BankError, connectorFor } from '../connector';
import { IN_MEMORY } from '../../../base/database/sqlite';
import type { Flag } from '../../../base/database/tables';
import type { Settings } from '../../../base/settings/settings';
import type { Clock } from '../../../base/support/time';

declare module '../../../base/services' {
  interface Services {
    banks: Banks;
  }
}

const DEMO_BANK: Lender = { code: 'demo-bank', name: 'Demo bank', method: 'id_sign' };

export const bankNameOf = (bankCode: string): string =>
  [DEMO_BANK, ...LENDERS].find(({ code }) => code === bankCode)?.name ?? bankCode;

export interface Banks {
  list: Bank[];
  /** Null on a public server. */
  demoBank: DemoBank | null;
  /** Throws a `BankError` for a bank that this server no longer has an address for. */
  connectorOf(link: { bankCode: string; sample: Flag }): BankConnector;
}

export async function openBanks(settings: Settings, now: Clock): Promise<Banks> {
  const { publicUrl, database, dataDir, banks, sampleData } = settings;
  const isOnDisk = 'file' in database && database.file !== IN_MEMORY;
  const file = isOnDisk ? join(dataDir, 'demo-bank.json') : undefined;
  const demoBank = publicUrl ? null : await startDemoBank({ now, file });

  const listed = LENDERS.map(({ code, name, method }) => ({
    code,
    name,
    method: banks[code]?.method ?? method,
    available: sampleData || code in banks,
    demo: sampleData,
  }));
  return {
    list: demoBank ? [{ ...DEMO_BANK, available: true, demo: true }, ...listed] : listed,
    demoBank,
    connectorOf({ bankCode, sample }) {
      const url = sample ? demoBank?.url : banks[bankCode]?.url;
      if (!url) throw new BankError('unreachable');
      return connectorFor(url);
    },
  };
}
