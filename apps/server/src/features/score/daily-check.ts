import type { Services } from '../../base/services';
import { dueAlerts } from '../alerts/due-alerts';
import { countsInScore } from '../loans/queries';
import { scanHouseholds } from '../loans/scan';
import { unlessAccountGone } from '../users/queries';
import { isBehind } from './baseline';
import { catchUp } from './change-mortgage';
import { reviewHousehold } from './review';

/** Reads every household, and writes only to those with something to record or an alert that is due. */
export async function checkHouseholds(services: Services): Promise<void> {
  const { db, settings, rates, now, background } = services;
  for await (const batch of scanHouseholds(services, countsInScore(settings))) {
    const marketDay = rates.at(now());
    const benchmarks = await services.benchmarks.latest(db);
    const households = batch.map(({ user, loans }) => {
      const reviewed = reviewHousehold({ user, loans }, marketDay, benchmarks.ratesFor(user.id));
      return { user, loans, parts: reviewed.review?.parts ?? [], behind: isBehind(user, reviewed) };
    });
    const due = await dueAlerts(db, households, marketDay.today);

    for (const { user, behind } of households) {
      if (!behind && !due.some(({ userId }) => userId === user.id)) continue;
      const check = background.inTurn(() => catchUp(services, user.id));
      await background.run('Checking a household', check.catch(unlessAccountGone));
    }
  }
}
