import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@mortgage-review/core/schemas';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';

import { codeSent } from '@/shared/lib/session';
import { useStoreDispatch } from '@/shared/lib/store';
import { radius, space, Text } from '@/shared/ui';
import { FormScreen, useSubmit } from '@/shared/ui/forms';

import { useRequestCodeMutation } from './api';
import { EmailField } from './EmailField';
import { Steps } from './Steps';
import { useAuthTexts } from './texts';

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
      <View style={styles.page}>
        <View style={styles.brand}>
          <Image aria-hidden alt="" source={require('../../../assets/icon.png')} style={styles.mark} />
          <Text variant="cardTitle" style={styles.name}>
            Mortgage Review
          </Text>
        </View>
        <View style={styles.intro}>
          <Text variant="display" heading={1}>
            {t('welcome.headline')}
          </Text>
          <Text tone="secondary">{t('welcome.lead')}</Text>
        </View>
        <Steps />
        <EmailField
          control={form.control}
          name="email"
          hint={t('welcome.emailHint')}
          enterKeyHint="send"
          onSubmitEditing={submission.submit}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingTop: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: 44, height: 44, borderRadius: radius.input },
  name: { flex: 1 },
  intro: { gap: space.sm },
});
