import { type ReactNode, useState } from 'react';

import { useReviewTexts } from '../../lib/review';
import { Button } from '../components/Button';

const FEW = 4;

interface Props<Item> {
  items: readonly Item[];
  /** How many the button promises, when others are always shown beside `items`. */
  total?: number;
  children: (shown: readonly Item[]) => ReactNode;
}

/** Holds back the rest of a long list until it is asked for, so that 50 loans open as fast as three. */
export function FirstFew<Item>({ items, total = items.length, children }: Props<Item>) {
  const t = useReviewTexts();
  const [showsAll, setShowsAll] = useState(false);
  // The button would take the room of the one item that it hid.
  if (showsAll || items.length <= FEW + 1) return children(items);
  return (
    <>
      {children(items.slice(0, FEW))}
      <Button variant="text" label={t('showAll', { number: total })} onPress={() => setShowsAll(true)} />
    </>
  );
}
