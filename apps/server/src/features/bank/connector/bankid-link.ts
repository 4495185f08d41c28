/** On iOS, BankID must be told which app to return to. Elsewhere it returns by itself. */
export function bankIdLink(autostartToken: string, platform: string | undefined, appLink: string): string {
  const query = new URLSearchParams({
    autostarttoken: autostartToken,
    redirect: platform === 'ios' ? appLink : 'null',
  });
  return `https://app.bankid.com/?${query}`;
}
