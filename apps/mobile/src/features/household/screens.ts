export { HouseholdScreen } from './HouseholdScreen';
