import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { chooseLanguage, languageChoice } from '@/shared/lib/i18n';
import { Card, MenuRow, Rows } from '@/shared/ui';
import { Select } from '@/shared/ui/forms';

import { useProfileTexts } from './texts';

export function AppCard() {
  const t = useProfileTexts();
  const [choice, setChoice] = useState(languageChoice);
  return (
    <Card title={t('app')}>
      <Select
        label={t('language.label')}
        options={[
          { value: 'device', label: t('language.device') },
          { value: 'sv', label: 'Svenska' },
          { value: 'en', label: 'English' },
        ]}
        value={choice}
        onChange={(chosen) => {
          setChoice(chosen);
          void chooseLanguage(chosen);
        }}
      />
      <Rows>
        <MenuRow
          icon={MessageSquare}
          label={t('feedback.title')}
          description={t('feedback.description')}
          onPress={() => router.navigate('/feedback')}
        />
        <MenuRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          description={t('privacy.description')}
          onPress={() => router.navigate('/privacy')}
        />
      </Rows>
    </Card>
  );
}
