import { type ReactNode, useEffect } from 'react';

import { DOUBLE_TAP } from './double-tap';

/** Lays an unseen patch over the spot that was tapped. A tap on the patch lays another. */
function coverTappedSpot({ clientX, clientY, detail: clicks, target }: MouseEvent) {
  const isByKeyboard = clicks === 0;
  const maySelectText =
    target instanceof Element && !target.closest('[tabindex]:is([role], button), a, [data-tapped]');
  if (isByKeyboard || maySelectText) return;

  const { radius, ms } = DOUBLE_TAP;
  const patch = document.createElement('div');
  patch.dataset.tapped = '';
  patch.style.cssText = `position: fixed; z-index: 2147483647; touch-action: manipulation;
    left: ${clientX - radius}px; top: ${clientY - radius}px; width: ${2 * radius}px; height: ${2 * radius}px;
    -webkit-tap-highlight-color: transparent`;
  // The focus stays where the first tap put it.
  patch.onmousedown = (event) => event.preventDefault();
  document.body.append(patch);
  // Unlike a timer, an animation starts only once the browser has drawn what the tap brought up.
  patch.animate(null, ms).onfinish = () => patch.remove();
}

/** Takes the second tap of a double tap before any control can, in dialogs too. */
export function SingleTaps({ children }: { children: ReactNode }) {
  useEffect(() => {
    document.addEventListener('click', coverTappedSpot, true);
    return () => document.removeEventListener('click', coverTappedSpot, true);
  }, []);
  return children;
}
