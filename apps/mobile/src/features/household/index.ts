export { HouseholdCard } from './HouseholdCard';
