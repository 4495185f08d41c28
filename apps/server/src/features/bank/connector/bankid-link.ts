import type { ConnectRequest } from '@mortgage-review/core';

interface Device extends Pick<ConnectRequest, 'platform' | 'homeScreen'> {
  userAgent: string;
}

/** The signing screen's address in the phone app and in the web app. */
interface WaysBack {
  app: string;
  web: string;
}

const isComputer = ({ platform, userAgent }: Device) =>
  platform === 'web' && /Windows NT|Macintosh|X11/.test(userAgent);

/** On iOS, BankID must be told where to return to. Elsewhere it returns by itself. */
function wayBack({ platform, homeScreen, userAgent }: Device, { app, web }: WaysBack): string | null {
  if (platform === 'ios') return app;
  if (platform !== 'web' || !/iPhone|iPad/.test(userAgent)) return null;
  if (userAgent.includes('CriOS')) return 'googlechrome://';
  if (userAgent.includes('FxiOS')) return 'firefox://';
  // An https address opens in Safari, where a user who began elsewhere is not signed in.
  const isSafari = !homeScreen && /Version\/\S+ Mobile\/\S+ Safari\/\S+$/.test(userAgent);
  // With a fragment, Safari goes back to the tab without loading it again.
  return isSafari ? `${web}#bankid` : null;
}

export function bankIdLink(autostartToken: string, device: Device, waysBack: WaysBack): string {
  const query = new URLSearchParams({
    autostarttoken: autostartToken,
    redirect: wayBack(device, waysBack) ?? 'null',
  });
  // Only a phone turns app.bankid.com into its app.
  return `${isComputer(device) ? 'bankid:///' : 'https://app.bankid.com/'}?${query}`;
}
