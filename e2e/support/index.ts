import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';

import { launchChromium, newPage, type PageOptions } from './browser';
import { type ServerOptions, startServer } from './server';

export { assertAccessible } from './browser';

interface Visit extends PageOptions {
  path?: string;
}

/** The built product and a browser, for all the tests of a file. */
export async function startProduct(options?: ServerOptions) {
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await startServer(options);
  after(() => server.stop());

  /** The test fails if the page throws or logs an error. */
  async function open(t: TestContext, { path = '/', ...pageOptions }: Visit = {}) {
    const { page, problems } = await newPage(browser, server.url, pageOptions);
    t.after(async () => {
      await page.context().close();
      assert.deepEqual(problems, []);
    });
    await page.goto(path);
    return page;
  }

  async function openSignedIn(t: TestContext, visit: Visit & { loans?: object[]; profile?: object } = {}) {
    const user = await server.addUser(visit);
    return { ...user, page: await open(t, { ...visit, token: user.token }) };
  }

  return { ...server, open, openSignedIn };
}
