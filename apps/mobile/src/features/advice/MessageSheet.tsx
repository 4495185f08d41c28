import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Button, Card, Notice, Sheet, Text } from '@/shared/ui';

import { useAdviceTexts } from './texts';

export function MessageSheet({ message, onClose }: { message: string; onClose: () => void }) {
  const t = useAdviceTexts();
  const [copied, setCopied] = useState<boolean>();
  return (
    <Sheet visible title={t('message.title')} onClose={onClose}>
      <Text tone="secondary">{t('message.intro')}</Text>
      <Card>
        <Text selectable>{message}</Text>
      </Card>
      {copied === false && <Notice mood="error" text={t('message.notCopied')} />}
      <Button
        icon={copied ? Check : Copy}
        label={t(copied ? 'message.copied' : 'message.copy')}
        onPress={() => setStringAsync(message).then(setCopied, () => setCopied(false))}
      />
    </Sheet>
  );
}
