import scoreCases from '../../../../packages/core/test/cases/score.json';
import { control, screen, signIn } from '.';

/** Signs in as a household of the score cases, among peers with the quartiles that the case has. */
export async function signInAs(name: string) {
  const { household, loans, benchmark } = scoreCases.find((entry) => entry.name === name).input;
  if (benchmark) {
    const rates = Object.values(benchmark).flatMap((rate) => Array(12).fill(rate));
    await control('peers', { rates, propertyValue: household.propertyValue ?? undefined });
  }
  const user = await signIn();
  await user.setProfile(household);
  const stored = [];
  for (const { id: _, ...terms } of loans) stored.push(await user.addLoan(terms));
  return { ...user, loans: stored };
}

export const findScore = (total: number) =>
  screen.findByRole('img', { name: new RegExp(`^Score ${total} of 100`) });
