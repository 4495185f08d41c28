import { useStoreSelector } from '@/shared/lib/store';
import { Notice } from '@/shared/ui';

import { useAuthTexts } from './texts';

const MOODS = {
  expired: 'warning',
  interrupted: 'error',
  signedOutEverywhere: 'good',
  deleted: 'good',
  probablyDeleted: 'warning',
} as const;

/** Says why the user is back at Welcome, which could otherwise pass for success. */
export function Farewell() {
  const t = useAuthTexts();
  const farewell = useStoreSelector(({ session }) => session.farewell);
  return (
    farewell && (
      <Notice
        announced
        mood={MOODS[farewell]}
        title={t(`farewell.${farewell}.title`)}
        text={t(`farewell.${farewell}.text`)}
      />
    )
  );
}
