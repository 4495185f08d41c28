import type { ServerInfo } from '@mortgage-review/core';

import { useServerInfo } from '@/shared/lib/api';
import { useSignedIn } from '@/shared/lib/store';
import { Card, DetailScreen, Loaded, Text } from '@/shared/ui';

import { useProfileTexts } from './texts';

const TOPICS = ['stored', 'bank', 'peers', 'rights', 'deletion'] as const;

/** The parts that differ from one server to the next. */
function ThisServer({ info: { operatorContact, hasTeam, sendsMail } }: { info: ServerInfo }) {
  const t = useProfileTexts();
  return (
    <>
      <Card title={t('privacy.shared.title')}>
        <Text>{t(hasTeam ? 'privacy.shared.toTeam' : 'privacy.shared.onlyStored')}</Text>
        <Text>{t(sendsMail ? 'privacy.shared.mail' : 'privacy.shared.noMail')}</Text>
        {Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN) && <Text>{t('privacy.shared.crashes')}</Text>}
      </Card>
      <Card title={t('privacy.operator.title')}>
        <Text selectable>{operatorContact ?? t('privacy.operator.unnamed')}</Text>
      </Card>
    </>
  );
}

export function PrivacyScreen() {
  const t = useProfileTexts();
  const info = useServerInfo();
  return (
    <DetailScreen title={t('privacy.title')} backTo={useSignedIn() ? '/profile' : '/welcome'}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Card>
      ))}
      <Loaded answer={info}>{(data) => <ThisServer info={data} />}</Loaded>
    </DetailScreen>
  );
}
