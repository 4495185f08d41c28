import assert from 'node:assert/strict';

import { startApi } from './api';

/** The API with its own demo bank, and a signed-in user who signs on that bank's pages. */
export async function startWithDemoBank(t, options?) {
  const api = await startApi(t, options);
  const user = await api.signIn();
  let browser;

  const submit = (url, form, cookie = '') =>
    api.app.inject({
      method: 'POST',
      url,
      body: String(new URLSearchParams(form)),
      headers: { 'content-type': 'application/x-www-form-urlencoded', cookie },
    });

  async function connect() {
    const { id, link } = await user.post('/connections', { bankCode: 'demo-bank' });
    const { pathname, search, searchParams } = new URL(link);
    const { headers } = await submit(pathname + search, { answer: 'sign' });
    browser = { token: searchParams.get('token'), cookie: headers['set-cookie'].split(';')[0] };
    assert.equal((await user.get(`/connections/${id}`)).status, 'complete');
    return id;
  }

  async function changeRate(rate) {
    await submit('/demo-bank/', { token: browser.token, loan: 'DEMO-1001', rate }, browser.cookie);
    await user.post('/sync');
  }

  return { api, user, connect, changeRate };
}
