export { FeedbackScreen } from './FeedbackScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { ProfileScreen } from './ProfileScreen';
