import type { ProfileChange } from '@mortgage-review/core';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useUpdateProfileMutation } from '@/shared/lib/api';
import { goBack } from '@/shared/lib/navigation';
import { showToast } from '@/shared/ui';
import { useLeaveGuard, useSubmit } from '@/shared/ui/forms';

import { useHouseholdTexts } from './texts';

/** Saves a form about the household and goes back. `dialog` asks before unsaved typing is lost. */
export function useHouseholdSave<Text extends FieldValues, Parsed>(
  form: UseFormReturn<Text, unknown, Parsed>,
  changeOf: (values: Parsed) => ProfileChange,
) {
  const t = useHouseholdTexts();
  const [updateProfile] = useUpdateProfileMutation();
  const guard = useLeaveGuard(form);
  const submission = useSubmit(form, async (values) => {
    await updateProfile(changeOf(values)).unwrap();
    showToast(t('saved'));
    guard.leave(goBack);
  });
  return { submission, dialog: guard.dialog };
}
