import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useOverview, useProfile } from '@/shared/lib/api';
import { push } from '@/shared/lib/push';
import { useSignedIn } from '@/shared/lib/store';
import { showToast } from '@/shared/ui';

import { useNewestAlerts } from './api';
import { deliverAlerts, forgetAlerts } from './deliver';
import { usePushPermission } from './use-push-permission';

// A browser asks for permission only at a press, in Profile, and a tab in sight shows no banner of its own.
const isBrowser = Platform.OS === 'web';

function SessionDelivery() {
  const alerts = useNewestAlerts().data;
  const profile = useProfile().data;
  const hasLoans = Boolean(useOverview().data?.loans.length);
  const { permission, register } = usePushPermission();

  // A phone asks once there is a loan to be told about, and alerts wait for the answer.
  const isUnasked = permission === 'undetermined' && !isBrowser;
  const shouldRegister = profile !== undefined && (permission === 'granted' || (isUnasked && hasLoans));
  const registerInstall = useEffectEvent(() => void register(profile?.pushToken ?? null));
  useEffect(() => {
    if (shouldRegister) registerInstall();
  }, [shouldRegister]);

  const mayDeliver = permission !== undefined && !isUnasked;
  useEffect(() => {
    // What cannot be shown now is still new at the next check.
    if (alerts && mayDeliver) deliverAlerts(async () => alerts).catch(() => undefined);
  }, [alerts, mayDeliver]);

  useEffect(() => push.onOpen(({ path }) => router.navigate(path)), []);
  useEffect(() => push.onReceive(({ title }) => isBrowser && showToast(title)), []);
  return null;
}

/** Turns the server's alerts into notifications, and leaves none of them for the next user. */
export function AlertDelivery() {
  const signedIn = useSignedIn();
  useEffect(() => {
    if (!signedIn) void forgetAlerts();
  }, [signedIn]);
  return signedIn ? <SessionDelivery /> : null;
}
