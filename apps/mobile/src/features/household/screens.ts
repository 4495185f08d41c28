export { BasisScreen } from './BasisScreen';
export { HouseholdScreen } from './HouseholdScreen';
