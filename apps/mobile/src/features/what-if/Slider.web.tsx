import { startTransition, useLayoutEffect, useRef, useState } from 'react';

import { colors, TOUCH_SIZE } from '@/shared/ui';

import type { SliderProps } from './slider-props';

const track = `height: 6px; border-radius: 3px; background: linear-gradient(to right, ${colors.teal} var(--filled), ${colors.tintStrong} 0);`;
const thumb = `appearance: none; box-sizing: border-box; width: 28px; height: 28px; margin-top: -11px; border: 2px solid ${colors.navy}; border-radius: 50%; background: ${colors.card};`;

const CSS = `
.lever { display: block; appearance: none; width: 100%; height: ${TOUCH_SIZE}px; margin: 0; border-radius: 12px; background: none; cursor: pointer; touch-action: pan-y; contain: strict; }
.lever::-webkit-slider-runnable-track { ${track} }
.lever::-moz-range-track { ${track} }
.lever::-webkit-slider-thumb { ${thumb} }
.lever::-moz-range-thumb { ${thumb} }
`;

function fillTrack({ style, valueAsNumber, min, max }: HTMLInputElement) {
  style.setProperty('--filled', `${((valueAsNumber - Number(min)) * 100) / (Number(max) - Number(min))}%`);
}

/** The browser's own slider, since the phone's takes no keyboard on the web. Like that one, it moves its own thumb. */
export function Slider({ label, valueText, value, min, max, step, onChange }: SliderProps) {
  const input = useRef<HTMLInputElement>(null);
  const [slides, setSlides] = useState(0);
  const slidesSeen = useRef(0);

  useLayoutEffect(() => {
    // A value that comes with a new slide is the thumb's own, from a moment ago.
    const isOwn = slidesSeen.current !== slides;
    slidesSeen.current = slides;
    if (isOwn || !input.current) return;
    input.current.valueAsNumber = value;
    fillTrack(input.current);
  }, [value, min, max, slides]);

  function slide(slider: HTMLInputElement) {
    fillTrack(slider);
    startTransition(() => {
      setSlides((count) => count + 1);
      onChange(slider.valueAsNumber);
    });
  }

  return (
    // A flex item cannot be laid out alone, so without this block a moving thumb would lay out the page.
    <div>
      <style href="lever" precedence="default">
        {CSS}
      </style>
      <input
        ref={input}
        type="range"
        className="lever"
        aria-label={label}
        aria-valuetext={valueText}
        {...{ min, max, step }}
        onChange={({ target }) => slide(target)}
      />
    </div>
  );
}
