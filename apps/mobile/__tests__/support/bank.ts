import { control } from './server';

/** Calls a function of the scripted bank, which answers for SBAB and Avanza. */
export const bank = (call: string, argument?: unknown) => control('bank', { call, with: argument });

/** Connects SBAB through the API, as if on an earlier day. */
export async function connectBank(user, loans: object[]) {
  await bank('setLoans', loans);
  const { id } = await user.call('POST', '/connections', { bankCode: 'sbab' });
  await bank('sign');
  expect(await user.call('GET', `/connections/${id}`)).toMatchObject({ status: 'complete' });
}
