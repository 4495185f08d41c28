import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@mortgage-review/core/schemas';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { codeSent } from '@/shared/lib/session';
import { useStoreDispatch } from '@/shared/lib/store';
import { FormScreen, useSubmit } from '@/shared/ui/forms';

import { useRequestCodeMutation } from './api';
import { EmailField } from './EmailField';
import { useAuthTexts } from './texts';
import { WelcomeIntro } from './WelcomeIntro';

export function WelcomeScreen() {
  const t = useAuthTexts();
  const dispatch = useStoreDispatch();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: '' } });
  const submission = useSubmit(form, async ({ email }) => {
    await requestCode({ email }).unwrap();
    dispatch(codeSent(email));
    router.navigate('/code');
  });

  return (
    <FormScreen
      title={t('welcome.title')}
      header={false}
      submission={submission}
      submitLabel={t('welcome.submit')}
    >
      <WelcomeIntro />
      <EmailField
        control={form.control}
        name="email"
        hint={t('welcome.emailHint')}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
