import { Card, DetailScreen, Text } from '@/shared/ui';

import { useProfileTexts } from './texts';

const TOPICS = ['stored', 'bank', 'peers', 'shared', 'deletion'] as const;

export function PrivacyScreen() {
  const t = useProfileTexts();
  return (
    <DetailScreen title={t('privacy.title')} backTo="/profile">
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Card>
      ))}
    </DetailScreen>
  );
}
