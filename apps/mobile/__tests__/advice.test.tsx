import {
  control,
  currentPath,
  device,
  openApp,
  openTab,
  press,
  restartApp,
  screen,
  waitFor,
  within,
} from './support';
import { signInAs } from './support/households';

const THREE_PARTS = 'three parts, one dear';
const THREE_STEPS = 'three steps together, at two lenders';
const NEGOTIATE = 'Ask SEB for a lower rate';

const arrivesAt = (path) => waitFor(() => expect(currentPath()).toMatch(path));

describe('a hidden card', () => {
  let editFirstLoan;
  beforeEach(async () => {
    const user = await signInAs(THREE_PARTS);
    editFirstLoan = (change) => user.call('PUT', `/loans/${user.loans[0].id}`, change);
    await openApp('/advice');
  });

  async function hide() {
    await press(`Hide: ${NEGOTIATE}`);
    await screen.findByText('Hidden cards (1)');
    expect(screen.queryByText(NEGOTIATE)).toBeNull();
  }

  test('comes back with Undo, or from the list of hidden cards', async () => {
    await hide();
    await press('Undo');
    await hide();
    await press('Hidden cards (1)');
    await press(`Show again: ${NEGOTIATE}`);
    await screen.findByRole('button', { name: `Hide: ${NEGOTIATE}` });
  });

  test('stays hidden through a payment, and returns with a new rate', async () => {
    await hide();
    await editFirstLoan({ balance: 1_197_000 });
    await restartApp('/advice');
    await screen.findByText('497 000 kr to go to 50 %');
    expect(screen.queryByText(NEGOTIATE)).toBeNull();

    await editFirstLoan({ rate: 3.3 });
    await restartApp('/advice');
    await screen.findByText(NEGOTIATE);
  });

  test('returns when it was put right and is then much worse', async () => {
    await press('Hide: 500 000 kr to go to 50 %');
    await screen.findByText('Hidden cards (1)');
    await editFirstLoan({ balance: 600_000 });
    await editFirstLoan({ balance: 1_490_000 });
    await restartApp('/advice');
    await screen.findByText('790 000 kr to go to 50 %');
  });

  test('stays when it could not be hidden, and says so', async () => {
    await control('fault', { path: '/advice', status: 500, body: { code: 'broken', message: 'Not now.' } });
    await press(`Hide: ${NEGOTIATE}`);
    await screen.findByText('Not now.');
    expect(screen.getByText(NEGOTIATE)).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('the steps together open in What if, and go when one of them is hidden', async () => {
  await signInAs(THREE_STEPS);
  await openApp('/advice');
  await press(/39 → 77 points/);
  await screen.findByRole('img', { name: /^Score 77 of 100/ });
  await press('Close');
  await press('Hide: Amortize 1 083 kr more a month');
  await screen.findByText('Hidden cards (1)');
  expect(screen.queryByTestId('advice-together')).toBeNull();
});

test('a card has its sums one tap away, and carries its step into Check your figures', async () => {
  await signInAs(THREE_STEPS);
  await openApp('/advice');
  await press(/^You pay 3.30 % at SEB/);
  await screen.findByText(/1 500 000 kr at 3.30 %.* costs 8 700 kr a year more/);
  await press('Done it? Update your figures');
  await arrivesAt(/^\/check-in\?match=1$/);
});

test('each lender gets a letter about the debt there', async () => {
  await signInAs(THREE_STEPS);
  await openApp('/advice');
  await press(/^Write to the bank/);
  const [first, second] = await screen.findAllByTestId('letter');
  expect(first).toHaveTextContent(/^To SEB.*mortgage of 1 500 000 kr with you/);
  expect(second).toHaveTextContent(/^To Nordea.*mortgage of 1 000 000 kr with you/);
});

test.each([
  ['A binding ends', /1 300 000 kr becomes free after 1 March 2027/],
  ['A discount ends', /Can you extend my discount/],
])('"%s" has a letter too', async (title, sentence) => {
  await signInAs('a binding and a discount end in March');
  await openApp('/advice');
  await press(new RegExp(`^Write to the bank: ${title}`));
  expect(await screen.findByTestId('letter')).toHaveTextContent(sentence);
});

test.each(['/advice', '/score/rate'])(
  '%s leads to Switch Lender also with only a fixed loan',
  async (path) => {
    await signInAs('no peers, 730 days left');
    await openApp(path);
    await press(/^Switch Lender/);
    await arrivesAt(/^\/switch/);
  },
);

test('a step that would lower the score shows no points against it', async () => {
  await signInAs('first buyer at 90 %, paying the legal minimum');
  await openApp('/advice');
  const card = within(await screen.findByTestId('advice-duration.fix-more'));
  expect(card.getByText(/more a year/)).toBeOnTheScreen();
  expect(screen.queryByText(/^−\d+ points?$/)).toBeNull();
});

test("in Swedish an increase is called one, in the glossary's words", async () => {
  device.language = 'sv';
  await signInAs('cheap binding ends in 60 days');
  await openApp();
  await screen.findByText('Räkna själv');
  await openTab('Tips');
  await screen.findByText('Flytta bolån');
  const card = within(screen.getByTestId('advice-duration.binding-ends'));
  expect(card.getByText('Om du inget gör')).toBeOnTheScreen();
  expect(card.getByText(/kr mer i månaden$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Låg säkerhet|Tänk om|Du ligger|−\d+ poäng/)).toBeNull();
});
