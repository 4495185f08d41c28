import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@mortgage-review/core/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFailureText, useServerInfo } from '@/shared/lib/api';
import { sessionStarted } from '@/shared/lib/session';
import { useStoreDispatch, useStoreSelector } from '@/shared/lib/store';
import { Button, Notice, showToast, Text } from '@/shared/ui';
import { FieldCard, FormField, FormScreen, useSubmit } from '@/shared/ui/forms';

import { useRequestCodeMutation, useVerifyCodeMutation } from './api';
import { EmailField } from './EmailField';
import { useAuthTexts } from './texts';

export function CodeScreen() {
  const t = useAuthTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const isPrinted = useServerInfo().data?.codeIsPrinted;
  // The code may have been asked for on another device, so with no address here the screen asks for both.
  const [email] = useState(useStoreSelector(({ awaitedCode }) => awaitedCode?.email));
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, resending] = useRequestCodeMutation();

  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: email ?? '', code: '' },
  });
  const submission = useSubmit(form, async (credentials) => {
    dispatch(sessionStarted(await verifyCode(credentials).unwrap()));
  });

  async function resend() {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const { error } = await requestCode({ email: form.getValues('email') });
    if (error) return showToast(failureText(error), 'error');
    form.resetField('code');
    showToast(t(isPrinted ? 'code.reprinted' : 'code.resent'));
  }

  return (
    <FormScreen
      title={t('code.title')}
      leave="back"
      backTo="/welcome"
      submission={submission}
      submitLabel={t('code.submit')}
    >
      {isPrinted ? (
        <Notice text={t('code.printed')} />
      ) : (
        email && <Text tone="secondary">{t('code.sentTo', { email })}</Text>
      )}
      <FieldCard>
        {!email && <EmailField control={form.control} name="email" />}
        <FormField
          control={form.control}
          name="code"
          label={t('code.label')}
          hint={t('code.hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={Boolean(email)}
          onSubmitEditing={submission.submit}
        />
      </FieldCard>
      <Button variant="text" label={t('code.resend')} busy={resending.isLoading} onPress={resend} />
    </FormScreen>
  );
}
