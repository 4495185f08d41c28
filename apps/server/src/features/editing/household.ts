import type { Household } from '@mortgage-review/core';
import { householdSchema, withBasisRules } from '@mortgage-review/core/schemas';

const wholeHouseholdSchema = withBasisRules(householdSchema);

/** The household with a change laid over it, or what is wrong with that. A basis that is cleared takes its date along. */
export const changedHousehold = (stored: Household, change: Partial<Household>) =>
  wholeHouseholdSchema.safeParse({
    ...stored,
    ...(change.basisValue === null && { basisDate: null }),
    ...change,
  });
