import { type Bank, foldText } from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverview } from '@/shared/lib/api';
import { Button, Card, DetailScreen, Loaded, Rows, Sheet, space, Text, TextField } from '@/shared/ui';

import { useBanks } from './api';
import { BankRow } from './BankRow';
import { enterManually } from './enter-manually';
import { useConnectTexts } from './texts';
import { useStartSigning } from './use-start-signing';

const searchKey = (text: string) => foldText(text).replace(/\s+/g, '');

export function ConnectScreen() {
  const t = useConnectTexts();
  const banks = useBanks();
  const isOnboarding = !useOverview().data?.loans.length;
  const { start, startingCode, disabled } = useStartSigning();
  const [search, setSearch] = useState('');
  const [unavailable, setUnavailable] = useState<Bank>();
  const demoBank = banks.data?.find(({ demo }) => demo);

  const bankRow = (bank: Bank) => (
    <BankRow
      key={bank.code}
      bank={bank}
      busy={startingCode === bank.code}
      disabled={disabled}
      onPress={() => (bank.available ? void start(bank) : setUnavailable(bank))}
    />
  );

  const closingSheet = (action: () => void) => () => {
    setUnavailable(undefined);
    action();
  };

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
        <Text tone="secondary">{t('intro')}</Text>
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
          const found = all
            .filter(({ name }) => searchKey(name).includes(searchKey(search)))
            .sort((a, b) => Number(b.available) - Number(a.available));
          if (found.length === 0) return <Text role="status">{t('noMatch', { search: search.trim() })}</Text>;
          return (
            <Card style={styles.list}>
              <Rows>{found.map(bankRow)}</Rows>
            </Card>
          );
        }}
      </Loaded>
      {unavailable && (
        <Sheet
          visible
          title={t('unavailable.title', { bank: unavailable.name })}
          onClose={() => setUnavailable(undefined)}
        >
          <Text tone="secondary">{t('unavailable.message', { bank: unavailable.name })}</Text>
          <Button
            label={t('manual')}
            spokenLabel={`${t('manual')}: ${unavailable.name}`}
            onPress={closingSheet(() => enterManually(unavailable.name))}
          />
          {demoBank && (
            <Button
              variant="outline"
              label={t('demo.try')}
              onPress={closingSheet(() => void start(demoBank))}
            />
          )}
        </Sheet>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  skip: { paddingHorizontal: 0 },
  list: { paddingVertical: space.xs },
});
