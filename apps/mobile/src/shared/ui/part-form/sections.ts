import type { PartText } from '@mortgage-review/core';

/** Fields that are shown or hidden together. */
export const SECTION_OF = {
  balance: 'figures',
  rate: 'figures',
  monthlyAmortization: 'payment',
  period: 'payment',
  rateType: 'terms',
  bindingEnd: 'terms',
  lender: 'lender',
  discount: 'discount',
  discountEnd: 'discount',
  name: 'naming',
  loanNumber: 'naming',
} as const satisfies Record<keyof PartText, string>;

export type Section = (typeof SECTION_OF)[keyof PartText];
