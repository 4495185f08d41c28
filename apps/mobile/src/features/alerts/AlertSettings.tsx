import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { useFailureText, useProfile, useUpdateProfileMutation } from '@/shared/lib/api';
import { Button, Card, Notice, Rows, showToast, SwitchRow } from '@/shared/ui';

import { useAlertTexts } from './texts';
import { usePushPermission } from './use-push-permission';

const TOGGLES = [
  { field: 'notifyRateChange', icon: Percent, text: 'rateChange' },
  { field: 'notifyFixedAdvice', icon: CalendarClock, text: 'fixedAdvice' },
] as const;

function Toggle({ field, icon, text }: (typeof TOGGLES)[number]) {
  const t = useAlertTexts();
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
      icon={icon}
      label={t(`settings.${text}`)}
      description={t(`settings.${text}Hint`)}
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
  return (
    <Card title={t('settings.title')}>
      <Rows>
        {TOGGLES.map((toggle) => (
          <Toggle key={toggle.field} {...toggle} />
        ))}
      </Rows>
      {permission === 'denied' && <Denied />}
      {permission === 'unavailable' && <Notice text={t('settings.unavailable')} />}
      {permission === 'undetermined' && (
        <Button variant="outline" label={t('settings.allow')} onPress={() => register(null)} />
      )}
    </Card>
  );
}
