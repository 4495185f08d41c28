import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';

import type { BrowserContext } from 'playwright-core';

import { launchChromium, newPage, type PageOptions } from './browser';
import { shiftClock } from './clock.js';
import { startMailbox } from './mail';
import { type ServerOptions, startServer } from './server';

export { eventually } from '../../apps/server/test/support/process';
export { assertAccessible } from './browser';

/** When every file's server and browser begin, whatever today's date is. */
export const START = '2027-01-06T09:00:00Z';

interface ProductOptions extends Pick<ServerOptions, 'demo' | 'env'> {
  start?: string;
  /** Sends mail to a real SMTP server, which `mailTo` and `waitForMail` read. */
  mail?: boolean;
}

interface Visit extends PageOptions {
  path?: string;
}

/** The built product and a browser, for all the tests of a file. */
export async function startProduct({ start = START, mail, ...options }: ProductOptions = {}) {
  let clockOffset = Date.parse(start) - Date.now();
  const mailbox = mail ? await startMailbox({ after }) : undefined;
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await startServer({ ...options, mailbox, clockOffset });
  after(() => server.stop());

  async function setClockOf(context: BrowserContext) {
    const script = `(${shiftClock})(${clockOffset})`;
    await context.addInitScript(script);
    await Promise.all(context.pages().map((page) => page.evaluate(script)));
  }

  /** Moves the server's clock and every page's, for the rest of the file. Jobs that fall due run within seconds. */
  async function setClock(instant: string | number) {
    clockOffset = new Date(instant).getTime() - Date.now();
    await Promise.all([server.moveClock(clockOffset), ...browser.contexts().map(setClockOf)]);
  }

  const now = () => Date.now() + clockOffset;

  /** The test fails if the page throws or logs an error. */
  async function open(t: TestContext, { path = '/', ...pageOptions }: Visit = {}) {
    const { page, problems } = await newPage(browser, server.url, pageOptions);
    t.after(async () => {
      await page.context().close();
      assert.deepEqual(problems, []);
    });
    await setClockOf(page.context());
    await page.goto(path);
    return page;
  }

  async function openSignedIn(t: TestContext, visit: Visit & { loans?: object[]; profile?: object } = {}) {
    const user = await server.addUser(visit);
    return { ...user, page: await open(t, { ...visit, token: user.token }) };
  }

  return {
    ...server,
    open,
    openSignedIn,
    now,
    setClock,
    mailTo: mailbox?.mailTo,
    waitForMail: mailbox?.waitForMail,
  };
}
