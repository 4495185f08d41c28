import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { startApi } from './api';
import { scratchFolder } from './database';

/** Moves the clock to a morning, either way, with everyone still signed in. */
export async function goTo(api, day) {
  api.advance(Date.parse(`${day}T09:00:00Z`) - api.services.now());
  await api.db.updateTable('sessions').set({ expiresAt: Number.MAX_SAFE_INTEGER }).execute();
}

/** The API with a signed-in user. `setMarket({ day: { term: rate } })` lays months over the shipped rates. */
export async function startOverTime(t, options: any = {}) {
  const RATES_FILE = join(scratchFolder(t), 'rates.csv');
  function write(months) {
    const rows = Object.entries(months).flatMap(([date, market]) =>
      Object.entries(market).map(([term, rate]) => `market,${term},${rate},${date}`),
    );
    writeFileSync(
      RATES_FILE,
      ['lender,term,rate,date', 'market,floating,2.72,2026-10-01', ...rows].join('\n'),
    );
  }
  write({});
  const api = await startApi(t, { ...options, environment: { RATES_FILE, ...options.environment } });
  function setMarket(months) {
    write(months);
    api.services.rates.reread();
  }
  return { api, user: await api.signIn(), setMarket, goTo: (day) => goTo(api, day) };
}

export const fixedUntil = (bindingEnd) => ({ rateType: 'fixed', bindingEnd });

export const fieldsOf = (object, ...names) => names.map((name) => object[name]);

export const causes = async (user) => (await user.get('/scores')).map(({ cause }) => cause);
