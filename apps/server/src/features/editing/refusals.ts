import { LIMITS } from '@mortgage-review/core';
import { defineRefusals } from '../../base/http/refusals';

export const loanRefusal = defineRefusals({
  set_by_bank: [
    400,
    'This comes from your bank and cannot be changed here.',
    'Uppgiften kommer från din bank och kan inte ändras här.',
  ],
  loan_limit: [
    409,
    `You can have at most ${LIMITS.openLoans} loans.`,
    `Du kan ha högst ${LIMITS.openLoans} lån.`,
  ],
  repeated_loan_number: [
    409,
    'You already have a loan with this number at this lender.',
    'Du har redan ett lån med det här numret hos den här långivaren.',
  ],
});
