import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useUpdateProfileMutation } from '@/shared/lib/api';
import { push, type PushPermission } from '@/shared/lib/push';

/** The system's permission, read again whenever the user may have been to Settings. */
export function usePushPermission() {
  const [permission, setPermission] = useState<PushPermission>();
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    const read = () => void push.permission().then(setPermission);
    read();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => foreground.remove();
  }, []);

  /** Asks if need be, and gives the server this install's token unless it has it. */
  const register = useCallback(
    async (storedToken: string | null) => {
      const pushToken = await push.register();
      setPermission(await push.permission());
      if (pushToken && pushToken !== storedToken) await updateProfile({ pushToken });
    },
    [updateProfile],
  );

  return { permission, register };
}
