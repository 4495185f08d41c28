import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { CrashScreen, startCrashReports } from '@/shared/lib/crash';
import { reportCrash } from '@/shared/lib/crash/reports';
import { restartApp } from '@/shared/lib/crash/restart';

jest.mock('@/shared/lib/crash/restart');
const mockLoaded = jest.fn();
jest.mock('@sentry/react-native', () => {
  mockLoaded();
  // The SDK starts a clean-up timer as it loads, which would keep Jest waiting.
  const startTimer = jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const sdk = jest.requireActual('@sentry/react-native');
  startTimer.mockRestore();
  return sdk;
});

const AMOUNT = '2450000';
const EMAIL = 'planted@example.com';
const TOKEN = 'kq3ZplantedTokenX81mWv0aLr5';
const SECRETS = `${AMOUNT} kr, ${EMAIL}, Bearer ${TOKEN}`;

const received = [];
const receiver = createServer((request, response) => {
  let sent = JSON.stringify([request.url, request.headers]) + '\n';
  request.on('data', (chunk) => (sent += chunk));
  request.on('end', () => {
    received.push(sent);
    response.writeHead(200, { connection: 'close' }).end('{}');
  });
});
const nextReport = async () => {
  await waitFor(() => expect(received).not.toHaveLength(0));
  const sent = received.shift();
  return { sent, event: JSON.parse(sent.trim().split('\n').at(-1)) };
};

test('with no DSN the SDK is never loaded, and the error screen offers a restart with no provider', async () => {
  startCrashReports();
  render(<CrashScreen error={new Error(SECRETS)} />);
  await reportCrash(new Error('unseen'));
  expect(mockLoaded).not.toHaveBeenCalled();
  expect(screen.queryByText(new RegExp(AMOUNT))).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(restartApp).toHaveBeenCalledTimes(1);
});

describe('with a DSN', () => {
  const systemHandler = jest.fn();

  beforeAll(async () => {
    await once(receiver.listen(0, '127.0.0.1'), 'listening');
    ErrorUtils.setGlobalHandler(systemHandler);
    // Importing expo has put its own fetch back, which needs a phone.
    globalThis.fetch = globalThis.nodeNetworking.fetch;
    process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${receiver.address().port}/1`;
    startCrashReports();
  });
  afterAll(() => void delete process.env.EXPO_PUBLIC_SENTRY_DSN);

  test('a report holds the type and frames, and no planted amount, address or token', async () => {
    render(<CrashScreen error={new RangeError('first')} />);
    expect((await nextReport()).event.exception.values[0].type).toBe('RangeError');

    const Sentry = require('@sentry/react-native');
    Sentry.setUser({ email: EMAIL });
    Sentry.setTag('token', TOKEN);
    Sentry.setExtra('balance', AMOUNT);
    Sentry.addBreadcrumb({ message: SECRETS });
    const message = `Cannot save ${SECRETS}\n${EMAIL}:${AMOUNT}\n    at ${TOKEN} (https://example.com/loans/${AMOUNT}:1:2)`;
    const error = Object.assign(new TypeError(message, { cause: new Error(SECRETS) }), { token: TOKEN });

    for (const thrown of [
      error,
      Object.assign(new Error('x'), { name: TOKEN }),
      SECRETS,
      { [EMAIL]: AMOUNT },
    ]) {
      ErrorUtils.getGlobalHandler()(thrown, false);
      const { sent, event } = await nextReport();
      for (const secret of [AMOUNT, 'planted', 'example.com']) expect(sent).not.toContain(secret);
      if (thrown !== error) continue;
      const { stacktrace } = event.exception.values.find(({ type }) => type === 'TypeError');
      expect(stacktrace.frames).toContainEqual(expect.objectContaining({ lineno: expect.any(Number) }));
    }
    expect(systemHandler).toHaveBeenCalledTimes(4);
  });

  test('the app carries on when Sentry cannot be reached', async () => {
    await once(receiver.close(), 'close');
    render(<CrashScreen error={new SyntaxError('unsent')} />);
    await require('@sentry/react-native').flush();
    expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
    expect(received).toEqual([]);
  });
});
