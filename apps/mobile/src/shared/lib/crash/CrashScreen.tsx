import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { defineTexts } from '../i18n';
import { reportCrash } from './reports';
import { restartApp } from './restart';

const useCrashTexts = defineTexts('crash', {
  en: {
    title: 'Something went wrong',
    message: 'The app has to start again. Everything that you have saved is still there.',
    restart: 'Restart',
  },
  sv: {
    title: 'Något gick fel',
    message: 'Appen behöver startas om. Allt som du har sparat finns kvar.',
    restart: 'Starta om',
  },
});

/** Uses no provider, font or shared component, since any of them may be what failed. */
export function CrashScreen({ error }: Pick<ErrorBoundaryProps, 'error'>) {
  const t = useCrashTexts();
  useEffect(() => void reportCrash(error), [error]);
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Text role="heading" style={styles.title}>
        {t('title')}
      </Text>
      <Text style={styles.message}>{t('message')}</Text>
      <Pressable
        role="button"
        onPress={restartApp}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={styles.label}>{t('restart')}</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 32,
    backgroundColor: '#F8F9FF',
  },
  title: { fontSize: 24, fontWeight: 'bold', textAlign: 'center', color: '#0F172A' },
  message: { maxWidth: 360, fontSize: 15, lineHeight: 22, textAlign: 'center', color: '#566377' },
  button: { paddingHorizontal: 32, paddingVertical: 16, borderRadius: 999, backgroundColor: '#002D72' },
  pressed: { opacity: 0.7 },
  label: { fontSize: 15, fontWeight: 'bold', color: '#FFFFFF' },
});
