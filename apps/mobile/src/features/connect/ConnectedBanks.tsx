import type { BankConnection } from '@mortgage-review/core';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { apiUrl, useFailureText } from '@/shared/lib/api';
import { currentLanguage, formatMoment, useLanguage } from '@/shared/lib/i18n';
import { ButtonRow, Card, MenuRow, Notice, Rows, space, Text } from '@/shared/ui';

import { useConnections } from './api';
import { DisconnectButton, ReconnectButton } from './connection-buttons';
import { useConnectTexts } from './texts';
import { useOpenLink } from './use-start-signing';

const demoBankPage = () => apiUrl().replace(/api$/, `demo-bank/?lang=${currentLanguage()}`);

function ConnectedBank({ connection }: { connection: BankConnection }) {
  const t = useConnectTexts();
  const language = useLanguage();
  const { bankName, status, lastSyncAt, error, whyEmpty } = connection;
  const synced = t('banks.synced', { moment: formatMoment(lastSyncAt, language) });
  return (
    <View style={styles.bank}>
      <MenuRow icon={Landmark} label={bankName} description={`${t(`banks.status.${status}`)}. ${synced}`} />
      {error !== null && <Notice mood="warning" text={error} />}
      {typeof whyEmpty === 'string' && <Notice text={whyEmpty} />}
      <ButtonRow>
        <ReconnectButton connection={connection} />
        <DisconnectButton variant="outline" label={t('banks.disconnect')} connections={[connection]} />
      </ButtonRow>
    </View>
  );
}

export function ConnectedBanks() {
  const t = useConnectTexts();
  const failureText = useFailureText();
  const openLink = useOpenLink();
  const { data: connections, error, offline } = useConnections();
  return (
    <Card title={t('banks.title')}>
      {connections?.length === 0 && <Text tone="secondary">{t('banks.none')}</Text>}
      {!connections && error !== undefined && <Text tone="secondary">{failureText(error)}</Text>}
      <Rows>
        {connections?.map((connection) => (
          <ConnectedBank key={connection.id} connection={connection} />
        ))}
        {connections?.some(({ sample, status }) => sample && status === 'active') && (
          <MenuRow
            icon={ExternalLink}
            label={t('demo.changeRate')}
            disabled={offline}
            onPress={() => openLink(demoBankPage())}
          />
        )}
        <MenuRow
          icon={Plus}
          label={t('banks.add')}
          disabled={offline}
          onPress={() => router.push('/connect')}
        />
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ bank: { gap: space.sm, paddingBottom: space.lg } });
