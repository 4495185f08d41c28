export { CheckInScreen, NewPartScreen } from './CheckInScreen';
