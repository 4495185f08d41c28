import { unlessAccountGone } from '../users/queries';
import { unalertedBindings } from '../alerts/binding-alerts';
import { countsInScore } from '../loans/queries';
import { scanHouseholds } from '../loans/scan';
import type { Services } from '../../base/services';
import { assess, pointsOf } from './assess';
import { catchUp } from './change-mortgage';

/** Reads every household, and writes only to those whose points have moved or who are due an alert. */
export async function checkHouseholds(services: Services): Promise<void> {
  const { db, settings, rates, now, background } = services;
  for await (const households of scanHouseholds(services, countsInScore(settings))) {
    const marketDay = rates.at(now());
    const benchmarks = await services.benchmarks.latest(db);
    const dueAnAlert = await unalertedBindings(db, households, marketDay.today);

    for (const { user, loans } of households) {
      const points = pointsOf(assess(user, loans, marketDay, benchmarks.ratesFor(user.id)));
      if (points === user.recordedPoints && !dueAnAlert.some(({ userId }) => userId === user.id)) continue;
      const check = background.inTurn(() => catchUp(services, user.id));
      await background.run('Checking a household', check.catch(unlessAccountGone));
    }
  }
}
