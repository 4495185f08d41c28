import type { CSSProperties } from 'react';

import { colors, TOUCH_SIZE } from '@/shared/ui';

import type { SliderProps } from './slider-props';

const track = `height: 6px; border-radius: 3px; background: linear-gradient(to right, ${colors.teal} var(--filled), ${colors.tintStrong} 0);`;
const thumb = `appearance: none; box-sizing: border-box; width: 28px; height: 28px; margin-top: -11px; border: 2px solid ${colors.navy}; border-radius: 50%; background: ${colors.card};`;

const CSS = `
.lever { appearance: none; width: 100%; height: ${TOUCH_SIZE}px; margin: 0; border-radius: 12px; background: none; cursor: pointer; touch-action: pan-y; contain: strict; }
.lever::-webkit-slider-runnable-track { ${track} }
.lever::-moz-range-track { ${track} }
.lever::-webkit-slider-thumb { ${thumb} }
.lever::-moz-range-thumb { ${thumb} }
`;

/** The browser's own slider, since the phone's takes no keyboard on the web. */
export function Slider({ label, valueText, value, min, max, step, onChange }: SliderProps) {
  const filled = { '--filled': `${((value - min) * 100) / (max - min)}%` } as CSSProperties;
  return (
    <>
      <style href="lever" precedence="default">
        {CSS}
      </style>
      <input
        type="range"
        className="lever"
        aria-label={label}
        aria-valuetext={valueText}
        style={filled}
        value={value}
        {...{ min, max, step }}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
    </>
  );
}
