import {
  closeApp,
  control,
  createUser,
  currentPath,
  device,
  holdNextAnswer,
  openApp,
  paste,
  press,
  restartApp,
  screen,
  sentBodies,
  setClock,
  setOnline,
  signIn,
  START,
  storedText,
  submitCode,
  type,
  waitFor,
} from './support';

describe('signed out', () => {
  test.each(['/', '/profile', '/loans/new', '/score/rate'])('%s leads to Welcome', async (path) => {
    await openApp(path);
    await screen.findByText('How healthy is your mortgage?');
    expect(currentPath()).toBe('/welcome');
  });

  test("Welcome shows the three steps in the device's language", async () => {
    device.language = 'sv';
    await openApp();
    for (const step of ['Skapa konto', 'Anslut banken och signera', 'Få din poäng'])
      await screen.findByText(step);
  });

  test('a font that fails, or never arrives, does not hold the app back', async () => {
    device.loadFonts = () => [false, new Error('No font')];
    await openApp();
    await screen.findByText('How healthy is your mortgage?');

    device.loadFonts = () => [false, null];
    await restartApp();
    await screen.findByText('How healthy is your mortgage?');
  });

  test('the privacy text can be read, and says what this server does', async () => {
    await control('reset', { now: START, environment: { OPERATOR_CONTACT: 'Drift AB, drift@example.com' } });
    await openApp();
    await press('How your data is used');
    await screen.findByText('Drift AB, drift@example.com');
    expect(screen.getByText(/^Feedback and offer requests are only stored/)).toBeOnTheScreen();
    expect(screen.getByText('This server sends no email.')).toBeOnTheScreen();
    await press('Back');
    await waitFor(() => expect(currentPath()).toBe('/welcome'));
  });

  test('a bad address is refused beside its field, and stays', async () => {
    await openApp();
    await type('Email address', 'a@example');
    await press('Send code');
    await screen.findByText('Enter an email address, such as name@example.com.');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('a@example');
  });
});

describe('signing in', () => {
  test('a newcomer goes on to Connect Bank, and stays signed in after a restart', async () => {
    await openApp();
    await submitCode(' A@Example.com ');
    await waitFor(() => expect(currentPath()).toBe('/connect'));

    await restartApp();
    await screen.findByText('No loans yet');
    const token = device.keychain.get('session-token');
    expect(token).toBeTruthy();
    device.keychain.clear();
    expect(await storedText()).not.toContain(token);
  });

  test('a user with a loan goes to Overview', async () => {
    await (await createUser()).addLoan();
    await openApp();
    await submitCode('a@example.com');
    await screen.findByText('Total debt');
    expect(currentPath()).toBe('/');
  });

  test('an autofilled code is sent whole, with its leading zero', async () => {
    await openApp('/code');
    await paste('Email address', 'a@example.com');
    await paste('One-time code', '012345');
    await press('Sign in');
    await waitFor(() => expect(sentBodies).toContain('{"email":"a@example.com","code":"012345"}'));
  });

  test("a wrong code shows the server's message, and it can be asked for again", async () => {
    await openApp();
    await paste('Email address', 'a@example.com');
    await press('Send code');
    await screen.findByText(/code is printed in the terminal/);
    const { code } = await control('code', { email: 'a@example.com' });
    await paste('One-time code', code === '000000' ? '000001' : '000000');
    await press('Sign in');
    expect(await screen.findByRole('alert')).toHaveTextContent(/code/i);

    await press('Send the code again');
    await screen.findByText('The code is printed in the terminal again');
    await paste('One-time code', (await control('code', { email: 'a@example.com' })).code);
    await press('Sign in');
    await waitFor(() => expect(currentPath()).toBe('/connect'));
  });

  test('the code screen comes back after a restart, for as long as the code lasts', async () => {
    await openApp();
    await paste('Email address', 'a@example.com');
    await press('Send code');
    await screen.findByLabelText('One-time code');
    await restartApp();
    await screen.findByLabelText('One-time code');
    await press('Back');
    await waitFor(() => expect(currentPath()).toBe('/welcome'));
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('a@example.com');

    await setClock('2027-01-06T09:15:00Z');
    await restartApp();
    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
    await waitFor(async () => expect(await storedText()).not.toContain('a@example.com'));
  });
});

describe('a session that ends', () => {
  test('a 401 leads to Welcome and clears the phone, even from a half-typed form', async () => {
    const user = await signIn();
    const loan = await user.addLoan({ balance: 1_234_567 });
    await openApp(`/loans/${loan.id}/edit`);
    await type('Interest rate', '3');
    await control('end-sessions');
    await press('Save');

    await screen.findByText('You were signed out');
    await screen.findByText(/nothing was saved or deleted/);
    await waitFor(async () => expect(await storedText()).not.toMatch(new RegExp(`1234567|${user.token}`)));
  });

  test('one that ended while the app was closed is told at launch', async () => {
    await signIn();
    await control('end-sessions');
    await openApp();
    await screen.findByText(/^Your session has ended/);
  });

  test('a late answer for one user never reaches the next, on screen or in storage', async () => {
    const first = await signIn();
    await first.addLoan({ balance: 1_234_567, lender: 'Nordea' });
    await (await createUser('b@example.com')).addLoan({ balance: 900_000 });
    await openApp();
    await screen.findByText('Nordea');

    await closeApp();
    const releaseAnswer = holdNextAnswer('/overview');
    await openApp('/profile');
    await press(/^Sign out(?! everywhere)/);
    await submitCode('b@example.com');
    await screen.findByText('SBAB');
    releaseAnswer();

    await closeApp();
    setOnline(false);
    await openApp();
    await screen.findByText('You are offline');
    expect(screen.getByText('SBAB')).toBeOnTheScreen();
    expect(screen.queryByText('Nordea')).toBeNull();
    expect(await storedText()).not.toMatch(/1234567|Nordea|a@example\.com/);
  });
});
