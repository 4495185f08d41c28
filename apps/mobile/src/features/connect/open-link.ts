import type { ConnectRequest } from '@mortgage-review/core';
import { Linking, Platform } from 'react-native';

/** What the server needs to know to make a link that leads back here. */
export const thisDevice = (): Omit<ConnectRequest, 'bankCode'> => ({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
});

export const openLink = (link: string): Promise<unknown> => Linking.openURL(link);
