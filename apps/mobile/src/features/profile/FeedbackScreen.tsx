import { zodResolver } from '@hookform/resolvers/zod';
import { formatWhole, LIMITS } from '@mortgage-review/core';
import { feedbackSchema } from '@mortgage-review/core/schemas';
import { useForm, useWatch } from 'react-hook-form';

import { goBack } from '@/shared/lib/navigation';
import { showToast, Text } from '@/shared/ui';
import { FieldCard, FormField, FormScreen, useLeaveGuard, useSubmit } from '@/shared/ui/forms';

import { useSendFeedbackMutation } from './api';
import { useProfileTexts } from './texts';

export function FeedbackScreen() {
  const t = useProfileTexts();
  const [sendFeedback] = useSendFeedbackMutation();
  const form = useForm({ resolver: zodResolver(feedbackSchema), defaultValues: { text: '' } });
  const used = useWatch({ control: form.control, name: 'text' }).trim().length;
  const guard = useLeaveGuard(form);
  const submission = useSubmit(form, async (feedback) => {
    await sendFeedback(feedback).unwrap();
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
