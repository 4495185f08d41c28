import { router } from 'expo-router';

import { useOffline, useOverview } from '@/shared/lib/api';
import { useCommonTexts } from '@/shared/lib/i18n';
import { signingForgotten, useStoreDispatch } from '@/shared/lib/store';
import { Button, ButtonRow, Notice } from '@/shared/ui';

import { useConnections } from './api';
import { ReconnectButton } from './connection-buttons';
import { SamplesNotice } from './SamplesNotice';
import { useConnectTexts } from './texts';
import { useSigning } from './use-signing';

function SigningNotice() {
  const t = useConnectTexts();
  const common = useCommonTexts();
  const dispatch = useStoreDispatch();
  const signing = useSigning();
  const offline = useOffline();
  if (!signing || signing.status === 'complete') return null;
  const isPending = signing.status === 'pending';
  const waiting = offline ? 'signing.unknown' : 'signing.inProgress';
  return (
    <Notice
      mood={isPending ? 'neutral' : 'warning'}
      text={t(isPending ? waiting : 'signing.unfinished', { bank: signing.bank.name })}
    >
      <ButtonRow>
        <Button
          variant="outline"
          label={t('signing.resume')}
          onPress={() => router.push('/connect/signing')}
        />
        {!isPending && (
          <Button variant="text" label={common('close')} onPress={() => dispatch(signingForgotten())} />
        )}
      </ButtonRow>
    </Notice>
  );
}

/** What the user must know about their banks before trusting the figures on Overview. */
export function BankNotices() {
  const t = useConnectTexts();
  const loans = useOverview().data?.loans ?? [];
  const connections = useConnections().data ?? [];
  const troubled = connections.filter(({ error }) => error !== null);

  return (
    <>
      <SigningNotice />
      {loans.some(({ maybeDuplicate }) => maybeDuplicate) && (
        <Notice mood="warning" title={t('duplicate.question')} text={t('duplicate.notice')}>
          <Button
            variant="outline"
            label={t('duplicate.answer')}
            onPress={() => router.push('/connect/duplicates')}
          />
        </Notice>
      )}
      {troubled.map((connection) => (
        <Notice key={connection.id} mood="warning" text={connection.error ?? ''}>
          <ReconnectButton connection={connection} />
        </Notice>
      ))}
      {connections.map(({ id, whyEmpty }) => whyEmpty && <Notice key={id} text={whyEmpty} />)}
      <SamplesNotice />
    </>
  );
}
