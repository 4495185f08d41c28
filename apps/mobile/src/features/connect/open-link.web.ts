import type { ConnectRequest } from '@mortgage-review/core';

export const thisDevice = (): Omit<ConnectRequest, 'bankCode'> => ({
  platform: 'web',
  homeScreen: 'standalone' in navigator && navigator.standalone === true,
});

/** A page gets a new tab. A link to a program would leave that tab empty. */
export async function openLink(link: string): Promise<unknown> {
  return window.open(link, link.startsWith('http') ? '_blank' : '_self', 'noopener');
}
