import { randomUUID } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { bandOf, FEWEST_PEERS, type PeerGroup, peerFigures, PeerSample } from '@mortgage-review/core';
import { sql } from 'kysely';

import { partsOf } from '../loans/loan';
import { scanHouseholds } from '../loans/scan';
import type { Services } from '../../base/services';
import { admission, hasMailboxIn, mailboxOf } from './admission';
import { bandName, EVERYONE } from './benchmarks';

interface Gathered {
  sample: PeerSample;
  /** The first few, which is all of them when it matters. */
  mailboxes: string[];
}

const groupsOf = (propertyValue: number | null) =>
  propertyValue === null ? [EVERYONE] : [EVERYONE, bandName(bandOf(propertyValue))];

async function gather(services: Services): Promise<Map<string, Gathered>> {
  const { settings, rates, now } = services;
  const counts = settings.sampleData
    ? sql<boolean>`state = 'open'`
    : sql<boolean>`state = 'open' and sample = 0`;
  const marketDay = rates.at(now());
  const admits = admission(settings, marketDay.today);
  const groups = new Map<string, Gathered>();
  for await (const households of scanHouseholds(services, counts)) {
    for (const { user, loans } of households) {
      const figures = peerFigures(partsOf(loans, marketDay), user.propertyValue, marketDay.today);
      if (!figures || !admits(user)) continue;
      for (const name of groupsOf(user.propertyValue)) {
        const group = groups.get(name) ?? { sample: new PeerSample(), mailboxes: [] };
        groups.set(name, group);
        group.sample.add(figures);
        if (group.mailboxes.length <= FEWEST_PEERS) group.mailboxes.push(mailboxOf(settings, user.email));
      }
    }
  }
  return groups;
}

export async function rebuildBenchmarks(services: Services): Promise<void> {
  const gathered = [...(await gather(services))].filter(
    ([, group]) => group.mailboxes.length >= FEWEST_PEERS,
  );
  // The scan was cut short, so its figures are not the whole group's.
  if (services.background.stopping) return;

  const groups: Record<string, PeerGroup> = {};
  for (const [name, { sample }] of gathered) {
    groups[name] = sample.summarize();
    await letRequestsIn();
  }

  const row = { build: randomUUID(), builtAt: services.now(), groups: JSON.stringify(groups) };
  await services.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('benchmarks')
      .values({ id: 'latest', ...row })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    await trx.deleteFrom('benchmark_members').execute();
    for (const [name, { mailboxes }] of gathered) {
      if (mailboxes.length > FEWEST_PEERS) continue;
      const members = trx
        .selectFrom('users')
        .select(['id', sql.val(name).as('peerGroup')])
        .where(hasMailboxIn(services.settings, mailboxes));
      await trx
        .insertInto('benchmark_members')
        .columns(['userId', 'peerGroup'])
        .expression(members)
        .execute();
    }
  });
}
