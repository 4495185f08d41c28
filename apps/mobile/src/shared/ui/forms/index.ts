// Only for screens that load after the first one.
export { RiskSelect } from './RiskSelect';
export { Select } from './Select';
