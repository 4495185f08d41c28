import assert from 'node:assert/strict';

import { startScriptedBank } from '@mortgage-review/demo-bank/scripted';

import { startApi } from './api';
import { atEnd } from './database';

/** The API with a scripted bank behind SBAB (ID sign) and Avanza (login), and a signed-in user. */
export async function startWithBank(t, options: any = {}) {
  const bank = await startScriptedBank({ now: () => api.services.now() });
  atEnd(t, bank.stop);
  const api = await startApi(t, {
    ...options,
    settings: { banks: { sbab: { url: bank.url }, avanza: { url: bank.url } } },
  });
  const user = await api.signIn();

  async function connect(loans, who = user) {
    bank.setLoans(loans);
    const { id } = await who.post('/connections', { bankCode: 'sbab' });
    bank.sign();
    assert.equal((await who.get(`/connections/${id}`)).status, 'complete');
    return id;
  }

  async function sync(loans?) {
    if (loans) bank.setLoans(loans);
    return (await user.post('/sync')).connections[0];
  }

  const alerts = async (type) => (await user.get('/notifications')).filter((alert) => alert.type === type);
  const numbers = async () => (await user.get('/loans')).map(({ loanNumber }) => loanNumber);
  return { api, bank, user, connect, sync, alerts, numbers };
}
