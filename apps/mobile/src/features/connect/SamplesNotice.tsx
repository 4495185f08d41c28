import { useOverview } from '@/shared/lib/api';
import { Notice } from '@/shared/ui';

import { useConnections } from './api';
import { DisconnectButton } from './connection-buttons';
import { useConnectTexts } from './texts';

export function SamplesNotice() {
  const t = useConnectTexts();
  const loans = useOverview().data?.loans ?? [];
  const connections = useConnections().data?.filter(({ sample }) => sample) ?? [];
  if (!loans.some(({ sample, connectionId }) => sample && connectionId !== null)) return null;
  const isMixed = loans.some(({ sample }) => !sample);
  return (
    <Notice mood={isMixed ? 'warning' : 'neutral'} text={t(isMixed ? 'samples.mixed' : 'samples.text')}>
      {connections.length > 0 && (
        <DisconnectButton variant="text" label={t('samples.remove')} connections={connections} />
      )}
    </Notice>
  );
}
