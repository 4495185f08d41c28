import { router, useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCommonTexts } from '@/shared/lib/i18n';
import { type BankSigning, signingForgotten, useStoreDispatch } from '@/shared/lib/store';
import { Blank, Button, colors, DetailScreen, space, Text } from '@/shared/ui';

import { connectApi } from './api';
import { enterManually } from './enter-manually';
import { useConnectTexts } from './texts';
import { useSigning } from './use-signing';
import { useOpenLink, useStartSigning } from './use-start-signing';

function Waiting({
  signing: { bank, link, message },
  onCancel,
}: {
  signing: BankSigning;
  onCancel: () => void;
}) {
  const t = useConnectTexts();
  const common = useCommonTexts();
  const openLink = useOpenLink();
  const way = bank.demo ? 'demo' : bank.method;
  return (
    <Blank
      icon={ShieldCheck}
      title={t(`signing.${way}.title`, { bank: bank.name })}
      message={t(`signing.${way}.message`, { bank: bank.name })}
    >
      <Button label={t(`signing.${way}.open`)} onPress={() => openLink(link)} />
      <Button variant="text" label={common('cancel')} onPress={onCancel} />
      <View role="status" style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.petrol} />
        <Text variant="caption" centered>
          {message ?? t('signing.waiting')}
        </Text>
      </View>
    </Blank>
  );
}

export function SigningScreen() {
  const t = useConnectTexts();
  const common = useCommonTexts();
  const dispatch = useStoreDispatch();
  const signing = useSigning();
  const [giveUp] = connectApi.useDisconnectMutation();
  const { start, startingCode, disabled } = useStartSigning();

  // BankID and the bank's page link here, perhaps long after the signing is over.
  const [isStray] = useState(signing === null);
  useFocusEffect(useCallback(() => void (isStray && router.dismissTo('/')), [isStray]));

  const givingUp = (leave: () => void) => () => {
    dispatch(signingForgotten());
    leave();
  };
  const toBanks = givingUp(() => router.dismissTo('/connect'));

  function cancel(id: string) {
    // Otherwise a signature that came late would still connect the bank.
    void giveUp(id);
    toBanks();
  }

  function content(current: BankSigning) {
    const { status, message, bank } = current;
    if (status === 'pending' || status === 'complete')
      return <Waiting signing={current} onCancel={() => cancel(current.id)} />;
    return (
      <View role="alert" style={styles.ending}>
        <Blank
          icon={status === 'expired' ? TimerOff : CircleAlert}
          title={t(`signing.${status}.title`)}
          message={message ?? t(`signing.${status}.message`)}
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
          <Button variant="text" label={t('signing.otherBank')} onPress={toBanks} />
        </Blank>
      </View>
    );
  }

  return <DetailScreen title={t('signing.title')}>{signing && content(signing)}</DetailScreen>;
}

const styles = StyleSheet.create({
  status: { gap: space.sm, marginTop: space.lg },
  ending: { flexGrow: 1 },
});
