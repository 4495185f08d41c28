import type { RiskTolerance } from '@mortgage-review/core';

import { useFailureText, useOverview, useUpdateProfileMutation } from '../../lib/api';
import { showToast } from '../components/toast';
import { RiskSelect } from './RiskSelect';

/** The household's risk tolerance, saved as soon as it is picked. */
export function SavedRiskSelect({ hint }: { hint: string }) {
  const overview = useOverview();
  const [save, saving] = useUpdateProfileMutation();
  const failureText = useFailureText();
  const picked = saving.isLoading ? saving.originalArgs?.riskTolerance : undefined;

  async function pick(riskTolerance: RiskTolerance) {
    const { error } = await save({ riskTolerance });
    if (error) showToast(failureText(error), 'error');
  }

  return (
    <RiskSelect
      hint={hint}
      value={picked ?? overview.data?.household.riskTolerance ?? 'medium'}
      onChange={pick}
    />
  );
}
