export { AlertDelivery } from './AlertDelivery';
export { AlertsBell } from './AlertsBell';
export { AlertSettings } from './AlertSettings';
export { checkAlertsInBackground } from './background';
