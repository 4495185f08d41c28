import { zodResolver } from '@hookform/resolvers/zod';
import { formatWhole, LIMITS } from '@mortgage-review/core';
import { feedbackSchema } from '@mortgage-review/core/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServerInfo } from '@/shared/lib/api';
import { goBack } from '@/shared/lib/navigation';
import { showToast, Text } from '@/shared/ui';
import { FieldCard, FormField, FormScreen, useLeaveGuard, useSubmit } from '@/shared/ui/forms';

import { profileApi } from './api';
import { useProfileTexts } from './texts';

export function FeedbackScreen() {
  const t = useProfileTexts();
  const [sendFeedback] = profileApi.useSendFeedbackMutation();
  const hasTeam = useServerInfo().data?.hasTeam;
  // Sending a text again reuses its id, so that it is stored once even if the first answer was lost.
  const [ids] = useState(() => new Map<string, string>());
  const form = useForm({ resolver: zodResolver(feedbackSchema), defaultValues: { text: '' } });
  const used = useWatch({ control: form.control, name: 'text' }).trim().length;
  const guard = useLeaveGuard(form);
  const submission = useSubmit(form, async ({ text }) => {
    const id = ids.get(text) ?? randomUUID();
    ids.set(text, id);
    await sendFeedback({ id, text }).unwrap();
    showToast(t('feedback.sent'));
    guard.leave(() => goBack('/profile'));
  });

  return (
    <FormScreen
      title={t('feedback.title')}
      backTo="/profile"
      submission={submission}
      submitLabel={t('feedback.submit')}
    >
      {hasTeam !== undefined && (
        <Text tone="secondary">{t(hasTeam ? 'feedback.toTeam' : 'feedback.onlyStored')}</Text>
      )}
      <FieldCard>
        {/* No maxLength: it would cut a long paste without a word. */}
        <FormField control={form.control} name="text" label={t('feedback.label')} multiline autoFocus />
        <Text variant="caption" tone={used > LIMITS.feedbackLength ? 'error' : 'secondary'}>
          {t('feedback.length', { used: formatWhole(used), most: formatWhole(LIMITS.feedbackLength) })}
        </Text>
      </FieldCard>
      {guard.dialog}
    </FormScreen>
  );
}
