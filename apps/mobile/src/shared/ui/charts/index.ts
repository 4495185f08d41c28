export { LineChart } from './LineChart';
export { Meter } from './Meter';
export { RepaymentChart } from './RepaymentChart';
export { ScoreRing } from './ScoreRing';
export { colorOfPoints } from './strength';
export { roundScale } from './scale';
