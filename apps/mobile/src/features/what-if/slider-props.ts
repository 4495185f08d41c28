export interface SliderProps {
  label: string;
  /** The value as it is read out. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}
