import { type ComponentType, useEffect, useState } from 'react';

import { useCommonTexts } from '@/shared/lib/i18n';
import { LoadFailed, Loading, Page } from '@/shared/ui';

type Screens = typeof import('./later-screens');

let screens: Screens | undefined;

export async function loadLaterScreens(): Promise<void> {
  screens = await import('./later-screens');
}

/** A route's component for a screen that is not needed at launch. `Preview` stands in while it loads. */
export function later(name: keyof Screens, Preview?: ComponentType): ComponentType {
  return function LaterScreen() {
    const t = useCommonTexts();
    const [status, setStatus] = useState<'loading' | 'failed' | 'loaded'>(screens ? 'loaded' : 'loading');

    useEffect(() => {
      if (status !== 'loading') return;
      loadLaterScreens().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    const Screen: ComponentType | undefined = screens?.[name];
    if (Screen) return <Screen />;
    if (Preview && status === 'loading') return <Preview />;
    return (
      <Page title={t('loading')}>
        {status === 'failed' ? (
          <LoadFailed error={{ status: 'FETCH_ERROR' }} onRetry={() => setStatus('loading')} />
        ) : (
          <Loading />
        )}
      </Page>
    );
  };
}
