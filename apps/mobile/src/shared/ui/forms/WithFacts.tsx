import type { Loan, MortgageFacts } from '@mortgage-review/core';
import type { ReactNode } from 'react';

import { useFacts } from '../../lib/review';
import { Loaded } from '../components/states';
import { DetailScreen } from '../screens/shells';

export type Facts = Omit<MortgageFacts, 'loans'> & { loans: readonly Loan[] };

/** Opens a form screen once today's facts are there, and until then says why they are not. */
export function WithFacts({ title, children }: { title: string; children: (facts: Facts) => ReactNode }) {
  const answer = useFacts();
  if (answer.data) return children(answer.data.facts);
  return (
    <DetailScreen title={title} leave="close">
      <Loaded answer={answer}>{() => null}</Loaded>
    </DetailScreen>
  );
}
