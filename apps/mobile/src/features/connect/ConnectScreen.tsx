import { type Bank, foldText } from '@mortgage-review/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOverview } from '@/shared/lib/api';
import {
  Button,
  Card,
  colors,
  DetailScreen,
  Loaded,
  MenuRow,
  Rows,
  Sheet,
  space,
  Tag,
  Text,
  TextField,
} from '@/shared/ui';

import { useBanks } from './api';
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

  function hintFor({ available, demo }: Bank) {
    if (!available) return t('unavailable.hint');
    return demo ? t('demo.hint') : undefined;
  }

  const bankRow = (bank: Bank) => (
    <MenuRow
      key={bank.code}
      label={bank.name}
      description={hintFor(bank)}
      disabled={disabled}
      onPress={() => (bank.available ? void start(bank) : setUnavailable(bank))}
      trailing={
        <View style={styles.tag}>
          {startingCode === bank.code ? (
            <ActivityIndicator aria-hidden color={colors.navy} />
          ) : (
            <Tag label={t(`method.${bank.method}`)} />
          )}
        </View>
      }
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
      <View style={styles.intro}>
        {isOnboarding && <Text variant="capitals">{t('step')}</Text>}
        <Text tone="secondary">{t('intro')}</Text>
      </View>
      {isOnboarding && <Button variant="text" label={t('skip')} onPress={() => router.dismissTo('/')} />}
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
          const found = all.filter(({ name }) => searchKey(name).includes(searchKey(search)));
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
  intro: { gap: space.xs },
  list: { paddingVertical: space.xs },
  tag: { maxWidth: '45%' },
});
