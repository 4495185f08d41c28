import { useCommonTexts } from '@/shared/lib/i18n';

import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  error,
  onConfirm,
  onCancel,
}: Props) {
  const t = useCommonTexts();
  return (
    <Sheet dialog visible={visible} title={title} onClose={onCancel}>
      <Text tone="secondary">{message}</Text>
      {error !== undefined && <Notice mood="error" text={error} />}
      <ButtonRow>
        <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
