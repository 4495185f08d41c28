import { type Bank, foldText, knownLenderName } from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverview } from '@/shared/lib/api';
import { Button, Card, ConfirmDialog, DetailScreen, Loaded, Rows, space, Text, TextField } from '@/shared/ui';

import { useBanks } from './api';
import { BankRow } from './BankRow';
import { enterManually } from './enter-manually';
import { useConnectTexts } from './texts';
import { useStartSigning } from './use-start-signing';

const searchKey = (text: string) => foldText(text).replace(/\s+/g, '');

const matches = (name: string, search: string) =>
  searchKey(name).includes(searchKey(search)) || name === knownLenderName(search);

export function ConnectScreen() {
  const t = useConnectTexts();
  const banks = useBanks();
  const loans = useOverview().data?.loans ?? [];
  const isOnboarding = loans.length === 0;
  const { start, startingCode, disabled } = useStartSigning();
  const [search, setSearch] = useState('');
  const [mixing, setMixing] = useState<Bank>();
  const canFetch =
    banks.data?.some(({ available, demo }) => available && !demo) ||
    banks.data?.every(({ available }) => available);

  function choose(bank: Bank) {
    if (!bank.available) enterManually(bank.name);
    else if (loans.some(({ sample }) => sample !== bank.demo)) setMixing(bank);
    else void start(bank);
  }

  const bankRow = (bank: Bank) => (
    <BankRow
      key={bank.code}
      bank={bank}
      busy={startingCode === bank.code}
      disabled={disabled}
      onPress={() => choose(bank)}
    />
  );

  const group = (name: 'available' | 'unavailable', members: Bank[]) =>
    members.length > 0 && (
      <Card title={t(`${name}.title`)} style={styles.list}>
        <Text variant="caption">{t(`${name}.message`)}</Text>
        <Rows>{members.map(bankRow)}</Rows>
      </Card>
    );

  return (
    <DetailScreen
      title={t('title')}
      footer={<Button variant="outline" label={t('manual')} onPress={() => enterManually()} />}
    >
      <View>
        {isOnboarding && (
          <View style={styles.step}>
            <Text variant="capitals">{t('step')}</Text>
            <Button
              variant="text"
              label={t('skip')}
              style={styles.skip}
              onPress={() => router.dismissTo('/')}
            />
          </View>
        )}
        <Text tone="secondary">{t(canFetch ? 'intro.fetch' : 'intro.type')}</Text>
      </View>
      <TextField
        label={t('search')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        inputMode="search"
        maxLength={60}
      />
      <Loaded answer={banks}>
        {(all) => {
          const found = all.filter(({ name }) => matches(name, search));
          if (found.length === 0) return <Text role="status">{t('noMatch', { search: search.trim() })}</Text>;
          return (
            <>
              {group(
                'available',
                found.filter(({ available }) => available),
              )}
              {group(
                'unavailable',
                found.filter(({ available }) => !available),
              )}
            </>
          );
        }}
      </Loaded>
      {mixing && (
        <ConfirmDialog
          visible
          title={t('samples.mix.title')}
          message={t('samples.mix.message')}
          confirmLabel={t('samples.mix.yes')}
          onConfirm={() => {
            setMixing(undefined);
            void start(mixing);
          }}
          onCancel={() => setMixing(undefined)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  skip: { paddingHorizontal: 0 },
  list: { gap: space.xs, paddingBottom: space.xs },
});
