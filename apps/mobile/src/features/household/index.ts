export { HouseholdCard } from './HouseholdCard';
export { useHouseholdTexts } from './texts';
