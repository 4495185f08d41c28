import { strengthOf } from '@mortgage-review/core';

import { colors } from '../theme';

const COLORS = { strong: colors.good, middling: colors.petrol, weak: colors.warning };

export const colorOfPoints = (points: number): string => COLORS[strengthOf(points)];
