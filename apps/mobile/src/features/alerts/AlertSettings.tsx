import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { useFailureText, useProfile, useServerInfo, useUpdateProfileMutation } from '@/shared/lib/api';
import { Button, Card, MenuRow, Notice, Rows, showToast, SwitchRow } from '@/shared/ui';

import { useAlertTexts } from './texts';
import { usePushPermission } from './use-push-permission';

interface ToggleProps {
  field: 'notifyRateChange' | 'notifyFixedAdvice' | 'notifyByMail';
  icon: LucideIcon;
  label: string;
  description: string;
}

function Toggle({ field, ...row }: ToggleProps) {
  const failureText = useFailureText();
  const profile = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const [saving, setSaving] = useState<boolean>();

  async function save(value: boolean) {
    if (saving !== undefined) return;
    setSaving(value);
    const { error } = await updateProfile({ [field]: value });
    if (error) showToast(failureText(error), 'error');
    else await profile.refetch();
    setSaving(undefined);
  }

  return (
    <SwitchRow
      {...row}
      value={saving ?? profile.data?.[field] ?? false}
      disabled={!profile.data}
      onChange={save}
    />
  );
}

function Denied() {
  const t = useAlertTexts();
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web')
    return <Notice title={t('settings.enable')} text={t('settings.deniedInBrowser')} />;
  return (
    <Notice text={t('settings.denied')}>
      <Button variant="outline" label={t('settings.enable')} onPress={() => Linking.openSettings()} />
    </Notice>
  );
}

export function AlertSettings() {
  const t = useAlertTexts();
  const { permission, register } = usePushPermission();
  const sendsNoMail = useServerInfo().data?.sendsMail === false;
  return (
    <Card title={t('settings.title')}>
      <Rows>
        <Toggle
          field="notifyRateChange"
          icon={Percent}
          label={t('settings.rateChange')}
          description={t('settings.rateChangeHint')}
        />
        <Toggle
          field="notifyFixedAdvice"
          icon={CalendarClock}
          label={t('settings.fixedAdvice')}
          description={t('settings.fixedAdviceHint')}
        />
        {sendsNoMail ? (
          <MenuRow icon={Mail} label={t('settings.mail')} description={t('settings.noMail')} />
        ) : (
          <Toggle
            field="notifyByMail"
            icon={Mail}
            label={t('settings.mail')}
            description={t('settings.mailHint')}
          />
        )}
      </Rows>
      {permission === 'denied' && <Denied />}
      {permission === 'unavailable' && <Notice text={t('settings.unavailable')} />}
      {permission === 'undetermined' && (
        <Button variant="outline" label={t('settings.allow')} onPress={() => register(null)} />
      )}
    </Card>
  );
}
