export { TERM_DAYS } from './market-rate';
export * from './names';
export * from './on-day';
export {
  balanceOf,
  discountUntil,
  floats,
  interestSaved,
  isDear,
  isEstimated,
  isFixed,
  meanRateOf,
  type Part,
  type RateEstimate,
  rateHasMoved,
} from './part';
export * from './restate';
export * from './steps';
