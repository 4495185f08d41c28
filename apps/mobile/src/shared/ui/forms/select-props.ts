import type { FieldWords } from '../components/FieldFrame';

export interface SelectProps<Value extends string> extends FieldWords {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}
