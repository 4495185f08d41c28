// Loaded here so that it hears the browser's Back before the router does.
import '@/shared/lib/navigation/browser-guard';

import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { AlertDelivery } from '@/features/alerts';
import { AfterFirstPaint } from '@/shared/lib/first-paint';
import { newcomerGuided } from '@/shared/lib/session';
import { useSignedIn, useStoreDispatch, useStoreSelector } from '@/shared/lib/store';
import { colors, KeyboardRoot, SingleTaps, ToastRoot } from '@/shared/ui';

import { TabBar } from './TabBar';
import { useLaunch } from './use-launch';

const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

function SessionGate() {
  const signedIn = useSignedIn();
  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}

export function Root() {
  const store = useLaunch();
  if (!store) return null;
  return (
    <Provider store={store}>
      <StatusBar style="dark" />
      <KeyboardRoot>
        <SingleTaps>
          <ToastRoot>
            <SessionGate />
          </ToastRoot>
        </SingleTaps>
      </KeyboardRoot>
      <AfterFirstPaint>
        <AlertDelivery />
      </AfterFirstPaint>
    </Provider>
  );
}

export function SignedOutStack() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}

export function SignedInStack() {
  const dispatch = useStoreDispatch();
  const isNewcomer = useStoreSelector(({ session }) => session.isNewcomer);
  useEffect(() => {
    if (!isNewcomer) return;
    dispatch(newcomerGuided());
    router.push('/connect');
  }, [dispatch, isNewcomer]);
  return <Stack screenOptions={STACK_OPTIONS} />;
}

export function MainTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
