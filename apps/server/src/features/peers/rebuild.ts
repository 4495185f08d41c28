import { randomUUID } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { bandOf, FEWEST_PEERS, type PeerGroup, peerFigures, PeerSample } from '@mortgage-review/core';
import { sql } from 'kysely';

import { scanHouseholds } from '../loans/scan';
import type { Services } from '../../base/services';
import { bandName, EVERYONE } from './benchmarks';

interface Gathered {
  sample: PeerSample;
  /** The first few, which is all of them when it matters. */
  userIds: string[];
}

async function gather(services: Services): Promise<Map<string, Gathered>> {
  const counts = services.settings.sampleData
    ? sql<boolean>`state = 'open'`
    : sql<boolean>`state = 'open' and sample = 0`;
  const groups = new Map<string, Gathered>();
  for await (const households of scanHouseholds(services, counts)) {
    for (const { user, loans } of households) {
      const figures = peerFigures(loans, user.propertyValue);
      for (const name of user.propertyValue === null
        ? [EVERYONE]
        : [EVERYONE, bandName(bandOf(user.propertyValue))]) {
        const group = groups.get(name) ?? { sample: new PeerSample(), userIds: [] };
        groups.set(name, group);
        group.sample.add(figures);
        if (group.userIds.length <= FEWEST_PEERS) group.userIds.push(user.id);
      }
    }
  }
  return groups;
}

export async function rebuildBenchmarks(services: Services): Promise<void> {
  const gathered = [...(await gather(services))].filter(([, { userIds }]) => userIds.length >= FEWEST_PEERS);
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
    for (const [name, { userIds }] of gathered.filter(([, group]) => group.userIds.length === FEWEST_PEERS)) {
      const stillHere = trx
        .selectFrom('users')
        .select(['id', sql.val(name).as('peerGroup')])
        .where('id', 'in', userIds);
      await trx
        .insertInto('benchmark_members')
        .columns(['userId', 'peerGroup'])
        .expression(stillHere)
        .execute();
    }
  });
}
