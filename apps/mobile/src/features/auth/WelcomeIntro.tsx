import { Image, StyleSheet, View } from 'react-native';

import { APP_NAME } from '@/shared/lib/i18n';
import { DetailScreen, Loading, radius, space, Text } from '@/shared/ui';

import { Farewell } from './Farewell';
import { Steps } from './Steps';
import { useAuthTexts } from './texts';

export function WelcomeIntro() {
  const t = useAuthTexts();
  return (
    <View style={styles.intro}>
      <View style={styles.brand}>
        <Image aria-hidden alt="" source={require('../../../assets/icon.png')} style={styles.mark} />
        <Text variant="cardTitle" style={styles.name}>
          {APP_NAME}
        </Text>
      </View>
      <Farewell />
      <View style={styles.words}>
        <Text variant="display" heading={1} maxFontSizeMultiplier={1.5}>
          {t('welcome.headline')}
        </Text>
        <Text tone="secondary">{t('welcome.lead')}</Text>
      </View>
      <Steps />
    </View>
  );
}

/** Welcome without its form, for the moment that the form's code takes to arrive. */
export function WelcomePreview() {
  const t = useAuthTexts();
  return (
    <DetailScreen title={t('welcome.title')} header={false}>
      <WelcomeIntro />
      <Loading />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.lg, paddingTop: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: 44, height: 44, borderRadius: radius.input },
  name: { flex: 1 },
  words: { gap: space.sm },
});
