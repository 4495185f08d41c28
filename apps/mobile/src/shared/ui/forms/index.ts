// Only for screens that load after the first one.
export { changedFields, typedIn } from './changed-fields';
export { AmountField, DayField, FormField, RateField, useErrorText } from './FormField';
export { FieldCard, FieldRow, FormScreen } from './FormScreen';
export { RiskSelect } from './RiskSelect';
export { Select } from './Select';
export { KEEP_TYPING, useLeaveGuard } from './use-leave-guard';
export { useSubmit } from './use-submit';
