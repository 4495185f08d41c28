import { describePoints } from '@mortgage-review/core';
import { memo } from 'react';

import { useLanguage } from '../../lib/i18n';
import { Tag } from '../components/Tag';

/** A gain or loss in the total score. */
export const PointsTag = memo(function PointsTag({ points }: { points: number }) {
  const moodOfChange = points > 0 ? 'good' : 'warning';
  return <Tag label={describePoints(points, useLanguage())} mood={points === 0 ? 'neutral' : moodOfChange} />;
});
