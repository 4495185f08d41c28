import type { CheckIn, Loan, LoanChange, NewLoan } from '@mortgage-review/core';

import type { Db, LoanRow } from '../../base/database/tables';
import { found } from '../../base/http/refusals';
import type { Services } from '../../base/services';
import { presentLoans } from '../loans/loan';
import { openLoans } from '../loans/queries';
import { changeMortgage, type LockedHousehold } from '../score/change-mortgage';
import { updateUser } from '../users/queries';
import { editLoans } from './edit-loans';
import { changedHousehold } from './household';

export const editLoan = <Result>(
  services: Services,
  userId: string,
  id: string,
  edit: (trx: Db, loan: LoanRow, household: LockedHousehold) => Promise<Result>,
) =>
  changeMortgage(services, userId, 'edit', (trx, household) =>
    edit(trx, found(household.loans.find((loan) => loan.id === id)), household),
  );

async function readLoan(services: Services, trx: Db, { user, marketDay }: LockedHousehold, id: string) {
  const loans = presentLoans(await openLoans(services, trx, user.id), marketDay);
  return found(loans.find((loan) => loan.id === id));
}

export const addLoan = (services: Services, userId: string, loan: NewLoan): Promise<Loan> =>
  changeMortgage(services, userId, 'edit', async (trx, household) => {
    if (!household.loans.some(({ id }) => id === loan.id)) await editLoans(trx, household, { loans: [loan] });
    return readLoan(services, trx, household, loan.id);
  });

export const changeLoan = (
  services: Services,
  userId: string,
  id: string,
  change: LoanChange,
): Promise<Loan> =>
  editLoan(services, userId, id, async (trx, _loan, household) => {
    await editLoans(trx, household, { loans: [{ ...change, id }] });
    return readLoan(services, trx, household, id);
  });

export const deleteLoan = (services: Services, userId: string, id: string): Promise<void> =>
  editLoan(services, userId, id, (trx, _loan, household) =>
    editLoans(trx, household, { loans: [], remove: [id] }),
  );

export const checkIn = (services: Services, userId: string, body: CheckIn): Promise<void> =>
  changeMortgage(services, userId, 'edit', async (trx, household) => {
    const { data: changed, error } = changedHousehold(household.user, body.household ?? {});
    const issues = error?.issues.map(({ path, message }) => ({
      path: [`household.${path.join('.')}`],
      message,
    }));
    await editLoans(trx, household, body, (index, field) => `loans.${index}.${field}`, issues);
    if (changed) await updateUser(trx, userId, changed);
  });
