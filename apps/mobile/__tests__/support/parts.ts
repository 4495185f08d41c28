import { userEvent } from '@testing-library/react-native';

import { currentPath, fireEvent, press, screen, setClock, signIn, waitFor, within } from '.';

/** A card of Check your figures, by its title. */
export function card(title: string) {
  const find = async () => within(await screen.findByTestId(title));
  const field = async (label: string) => (await find()).findByLabelText(label);
  const pressIn = async (name: string | RegExp, role = 'button') =>
    fireEvent.press(await (await find()).findByRole(role, { name }));
  return {
    find,
    field,
    press: pressIn,
    open: () => pressIn(`More: ${title}`),
    text: async (text: string | RegExp) => (await find()).findByText(text),
    async fill(texts: Record<string, string>) {
      for (const [label, text] of Object.entries(texts)) await userEvent.paste(await field(label), text);
    },
    async choose(label: string, option: string) {
      fireEvent.press(await (await find()).findByLabelText(new RegExp(`^${label}: (?!.* flatlist$)`)));
      fireEvent.press(await screen.findByLabelText(option));
    },
  };
}

export const figures = (balance: string, rate: string, amortization: string) => ({
  Balance: balance,
  'Interest rate': rate,
  'Amortization a month': amortization,
});

/** Presses the form's button, waits until it has been left, and gives the stored loans. */
export async function save(user, button = 'Save') {
  await press(button);
  await waitFor(() => expect(currentPath()).not.toMatch(/new|edit|check-in|household|basis/));
  return user.call('GET', '/loans');
}

/** Moves the clock and signs the user in again, since a session does not last for months. */
export async function comeBackOn(day: string) {
  await setClock(`${day}T09:00:00Z`);
  return signIn();
}

/** A household's parts, with no numbers. In March its discount and its first binding end. */
export async function signInWithThreeParts() {
  const user = await signIn();
  const parts = [
    { balance: 1_400_000, rate: 3.14, monthlyAmortization: 6500, discount: 0.75, discountEnd: '2027-03-31' },
    { balance: 1_300_000, rate: 1.39, rateType: 'fixed', bindingEnd: '2027-03-01' },
    { balance: 1_200_000, rate: 3.85, rateType: 'fixed', bindingEnd: '2028-11-01' },
  ].map((part, at) => ({
    id: `0000000${at}-0000-4000-8000-000000000000`,
    lender: 'Swedbank',
    rateType: 'floating',
    monthlyAmortization: 0,
    ...part,
  }));
  const household = { propertyValue: 5_200_000, monthlyIncome: 88_000 };
  await user.call('POST', '/check-in', { loans: parts, household });
  return { ...user, ids: parts.map(({ id }) => id) };
}
