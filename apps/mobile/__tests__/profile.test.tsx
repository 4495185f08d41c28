import {
  choose,
  control,
  currentPath,
  openApp,
  openTab,
  paste,
  press,
  restartApp,
  screen,
  sentBodies,
  setOnline,
  signIn,
  START,
  storedText,
  submitCode,
  type,
  waitFor,
} from './support';

const VALUE = 'Value of the home or homes these loans are on';

test('12. after the account is deleted, signing in again shows a fresh, empty app', async () => {
  const user = await signIn();
  await user.addLoan({ balance: 1_234_567 });
  await user.setProfile({ propertyValue: 4_321_000 });
  await openApp('/profile');
  await screen.findByText('4 321 000 kr');
  await press(/^Delete account/);
  await press('Delete for good');
  await screen.findByText('How healthy is your mortgage?');
  await waitFor(async () => expect(await storedText()).not.toMatch(/1234567|4321000|example\.com|token/));

  await submitCode(user.email);
  await waitFor(() => expect(currentPath()).toBe('/connect'));
  await restartApp();
  await screen.findByText('No loans yet');
});

test('a deletion that cannot be sent says so, and the user stays signed in', async () => {
  await signIn();
  await openApp('/profile');
  await press(/^Delete account/);
  setOnline(false);
  await press('Delete for good');
  await screen.findByText(/could not be reached/);
  expect(currentPath()).toBe('/profile');
});

test('Sign out ends the session on the server too', async () => {
  const user = await signIn();
  await openApp('/profile');
  await press(/^Sign out/);
  await screen.findByText('How healthy is your mortgage?');
  await expect(user.call('GET', '/profile')).rejects.toThrow('401');
});

test('the household is changed from Profile, and an emptied field is cleared', async () => {
  const user = await signIn();
  await user.setProfile({ monthlyIncome: 50_000 });
  await openApp('/profile');
  await press(/^Home's value/);
  await type(VALUE, '0');
  await press('Save');
  await screen.findByText(/The value must be between/);

  await type(VALUE, '3500000');
  await type('Household income a month, before tax', '');
  await choose('Risk tolerance', 'Low');
  await press('Save');
  await screen.findByText('3 500 000 kr');
  expect(await user.call('GET', '/profile')).toMatchObject({
    propertyValue: 3_500_000,
    monthlyIncome: null,
    riskTolerance: 'low',
  });
});

test('feedback takes 2 000 characters, and refuses more without cutting them', async () => {
  await signIn();
  await openApp('/feedback');
  await paste('Your message', 'å'.repeat(2001));
  await press('Send');
  await screen.findByText('Write 1 to 2 000 characters.');
  expect(screen.getByText('2 001 of 2 000 characters')).toBeOnTheScreen();

  await paste('Your message', 'å'.repeat(2000));
  await press('Send');
  await screen.findByText('Thank you for your feedback');
  expect(sentBodies).toContain(JSON.stringify({ text: 'å'.repeat(2000) }));
});

test("a chosen language replaces the device's, also after a restart", async () => {
  await (await signIn()).addLoan({ rate: 3.79 });
  await openApp('/profile');
  await choose('Language', 'Svenska');
  await openTab('Översikt');
  await screen.findAllByText('3,79 %');
  await restartApp('/privacy');
  await screen.findByText('Det här sparas');
});

test('a server with generated households is labelled', async () => {
  await control('reset', { now: START, sampleData: true });
  await signIn();
  await openApp();
  await screen.findByText('Sample data');
});
