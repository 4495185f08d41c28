export interface SliderProps {
  label: string;
  /** The value as it is read out. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called in a transition: the thumb needs no render, so React draws the results between frames. */
  onChange: (value: number) => void;
}
