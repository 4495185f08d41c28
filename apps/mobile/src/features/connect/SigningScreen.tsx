import { router, useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFailureText, useOffline } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';
import { goBack } from '@/shared/lib/navigation';
import { type BankSigning, signingForgotten, useStoreDispatch } from '@/shared/lib/store';
import { Blank, Button, colors, DetailScreen, showToast, space, Text } from '@/shared/ui';

import { connectApi } from './api';
import { enterManually } from './enter-manually';
import { useConnectTexts } from './texts';
import { useSigning } from './use-signing';
import { useOpenLink, useStartSigning } from './use-start-signing';
import { takeAnswer } from './watch-signing';

function wayToSign({ bank, link }: BankSigning) {
  if (bank.demo) return 'demo';
  if (link.startsWith('bankid:')) return 'computer';
  // The bank decides, whatever our list says.
  return link.startsWith('https://app.bankid.com/') ? 'id_sign' : 'login';
}

function Waiting({ signing }: { signing: BankSigning }) {
  const t = useConnectTexts();
  const common = useCommonTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const openLink = useOpenLink();
  const offline = useOffline();
  const [cancelSigning, { isLoading }] = connectApi.useCancelSigningMutation();
  const { id, bank, link, message } = signing;
  const way = wayToSign(signing);

  async function cancel() {
    const { data, error } = await cancelSigning(id);
    if (!data) return showToast(failureText(error), 'error');
    if (data.status === 'complete') return takeAnswer(dispatch, id, data);
    dispatch(signingForgotten());
    goBack();
  }

  return (
    <Blank
      icon={ShieldCheck}
      title={t(`signing.${way}.title`, { bank: bank.name })}
      message={t(`signing.${way}.message`, { bank: bank.name })}
    >
      <Button label={t(`signing.${way}.open`)} onPress={() => openLink(link)} />
      <Button variant="text" label={common('cancel')} busy={isLoading} disabled={offline} onPress={cancel} />
      <View role="status" style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.petrol} />
        <Text variant="caption" centered>
          {offline ? t('signing.unknown', { bank: bank.name }) : (message ?? t('signing.waiting'))}
        </Text>
      </View>
    </Blank>
  );
}

function Ended({ signing: { status, notStarted, message, bank } }: { signing: BankSigning }) {
  const t = useConnectTexts();
  const common = useCommonTexts();
  const dispatch = useStoreDispatch();
  const { start, startingCode, disabled } = useStartSigning();
  const timedOut = status === 'expired' && !notStarted;

  const givingUp = (leave: () => void) => () => {
    leave();
    dispatch(signingForgotten());
  };

  return (
    <View role="alert" style={styles.ending}>
      <Blank
        icon={timedOut ? TimerOff : CircleAlert}
        title={t(timedOut ? 'signing.timedOut' : 'signing.failed')}
        message={message}
      >
        <Button
          label={common('tryAgain')}
          busy={startingCode !== undefined}
          disabled={disabled}
          onPress={() => start(bank)}
        />
        <Button
          variant="outline"
          label={t('manual')}
          onPress={givingUp(() => enterManually(bank.demo ? undefined : bank.name))}
        />
        <Button
          variant="text"
          label={t('signing.otherBank')}
          onPress={givingUp(() => router.dismissTo('/connect'))}
        />
      </Blank>
    </View>
  );
}

export function SigningScreen() {
  const t = useConnectTexts();
  const signing = useSigning();

  // BankID and the bank's page link here, perhaps long after the signing is over.
  const [isStray] = useState(signing === null);
  useFocusEffect(useCallback(() => void (isStray && router.dismissTo('/')), [isStray]));

  const hasEnded = signing?.status === 'failed' || signing?.status === 'expired';
  return (
    <DetailScreen title={t('signing.title')}>
      {signing && (hasEnded ? <Ended signing={signing} /> : <Waiting signing={signing} />)}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, marginTop: space.lg },
  ending: { flexGrow: 1 },
});
