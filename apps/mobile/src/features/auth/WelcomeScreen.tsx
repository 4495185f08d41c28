import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@mortgage-review/core/schemas';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServerInfo } from '@/shared/lib/api';
import { useStoreSelector } from '@/shared/lib/store';
import { Button } from '@/shared/ui';
import { FormScreen, useSubmit } from '@/shared/ui/forms';

import { useRequestCodeMutation } from './api';
import { EmailField } from './EmailField';
import { useAuthTexts } from './texts';
import { WelcomeIntro } from './WelcomeIntro';

/** Goes on to the code screen if the app was ended while a code was on its way, and gives that code's address. */
function useResumedSignIn(): string | undefined {
  const navigation = useNavigation();
  const [email] = useState(useStoreSelector(({ awaitedCode }) => awaitedCode?.email));
  useEffect(() => {
    if (email && navigation.isFocused()) router.navigate('/code');
  }, [email, navigation]);
  return email;
}

export function WelcomeScreen() {
  const t = useAuthTexts();
  const isPrinted = useServerInfo().data?.codeIsPrinted;
  const awaitedEmail = useResumedSignIn();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: awaitedEmail ?? '' },
  });
  const submission = useSubmit(form, async ({ email }) => {
    await requestCode({ email }).unwrap();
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
        hint={t(isPrinted ? 'welcome.printedHint' : 'welcome.emailHint')}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <Button variant="text" label={t('welcome.privacy')} onPress={() => router.navigate('/privacy')} />
    </FormScreen>
  );
}
