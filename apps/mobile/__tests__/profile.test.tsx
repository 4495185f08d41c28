import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  choose,
  control,
  createUser,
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

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const VALUE = 'Value of the home or homes these loans are on';

test('12. after the account is deleted, signing in again shows a fresh, empty app', async () => {
  const user = await signIn();
  await user.addLoan({ balance: 1_234_567 });
  await user.setProfile({ propertyValue: 4_321_000 });
  await openApp('/profile');
  await screen.findByText('4 321 000 kr');
  await press(/^Delete account/);
  await press('Delete for good');
  await screen.findByText('Your account is deleted');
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

test('a deletion after the session has ended says that nothing was deleted', async () => {
  await signIn();
  await openApp('/profile');
  await screen.findByText('a@example.com');
  await press(/^Delete account/);
  await control('end-sessions');
  await press('Delete for good');
  await screen.findByText(/nothing was saved or deleted/);
});

test('a deletion whose answer is lost is told once the server is back, even after a restart', async () => {
  await signIn();
  await openApp('/profile');
  await screen.findByText('a@example.com');
  await control('fault', { drop: true });
  await control('fault', { method: 'DELETE', drop: true, afterHandling: true });
  await press(/^Delete account/);
  await press('Delete for good');
  await screen.findByText(/cannot tell whether the account is deleted/);
  await restartApp();
  await control('clear-faults');
  await screen.findByText('Your account appears to be deleted');
});

test('Sign out everywhere ends the other sessions, or else says that it may not have', async () => {
  await signIn();
  const otherDevice = await createUser();
  await openApp('/profile');
  await press(/^Sign out everywhere/);
  await control('fault', { method: 'POST', drop: true, times: 1 });
  await press('Sign out on all');
  await screen.findByText(/may still be signed in/);

  await press('Sign out on all');
  await screen.findByText('Signed out everywhere');
  await expect(otherDevice.call('GET', '/profile')).rejects.toThrow('401');
});

test('Download my data offers a file with the loans, which goes when the session ends', async () => {
  await (await signIn()).addLoan({ balance: 1_234_567 });
  await openApp('/profile');
  await press(/^Download my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(file.uri).toMatch(/mortgage-review-2027-01-06\.json$/);
  expect(JSON.parse(await file.text()).tables.loans).toMatchObject([{ balance: 1_234_567 }]);

  await press(/^Sign out(?! everywhere)/);
  await waitFor(() => expect(file.exists).toBe(false));
});

test('feedback whose answer is lost is stored once', async () => {
  const user = await signIn();
  await openApp('/feedback');
  await screen.findByText(/only stored on this server/);
  await paste('Your message', 'Once, please');
  await control('fault', { method: 'POST', drop: true, afterHandling: true, times: 1 });
  await press('Send');
  await screen.findByText(/could not be reached/);
  await press('Send');
  await screen.findByText('Thank you for your feedback');
  expect((await user.call('GET', '/account/export')).tables.feedback).toHaveLength(1);
});

test('Sign out ends the session on the server too', async () => {
  const user = await signIn();
  await openApp('/profile');
  await press(/^Sign out(?! everywhere)/);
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
  await screen.findByText(/Write the whole value/);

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
  expect(sentBodies.map((body) => JSON.parse(body).text)).toContain('å'.repeat(2000));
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
