import type { BankConnection } from '@mortgage-review/core';
import { useState } from 'react';

import { useFailureText, useOffline } from '@/shared/lib/api';
import { Button, ConfirmDialog } from '@/shared/ui';

import { connectApi, useBanks } from './api';
import { useConnectTexts } from './texts';
import { useStartSigning } from './use-start-signing';

export function ReconnectButton({ connection }: { connection: BankConnection }) {
  const t = useConnectTexts();
  const bank = useBanks().data?.find(({ code }) => code === connection.bankCode);
  const { start, startingCode, disabled } = useStartSigning();
  return (
    <Button
      variant="outline"
      label={t('banks.reconnect')}
      spokenLabel={`${t('banks.reconnect')}: ${connection.bankName}`}
      busy={startingCode !== undefined}
      disabled={disabled || !bank}
      onPress={() => bank && start(bank)}
    />
  );
}

interface DisconnectProps {
  label: string;
  variant: 'outline' | 'text';
  /** One bank, or every one that gives sample loans. */
  connections: BankConnection[];
}

export function DisconnectButton({ label, variant, connections }: DisconnectProps) {
  const t = useConnectTexts();
  const failureText = useFailureText();
  const offline = useOffline();
  const [disconnect, { error, isLoading, reset }] = connectApi.useDisconnectMutation();
  const [asking, setAsking] = useState(false);
  const bank = connections.map(({ bankName }) => bankName).join(', ');
  const areSamples = connections.every(({ sample }) => sample);

  function close() {
    setAsking(false);
    reset();
  }

  async function confirm() {
    for (const { id } of connections) if ((await disconnect(id)).error) return;
    close();
  }

  return (
    <>
      <Button
        variant={variant}
        label={label}
        spokenLabel={`${label}: ${bank}`}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={areSamples ? t('samples.confirm') : t('banks.confirm', { bank })}
        message={t(areSamples ? 'samples.message' : 'banks.message')}
        confirmLabel={t(areSamples ? 'samples.yes' : 'banks.yes')}
        busy={isLoading}
        error={error && failureText(error)}
        onConfirm={confirm}
        onCancel={close}
      />
    </>
  );
}
