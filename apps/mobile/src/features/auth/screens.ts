export { CodeScreen } from './CodeScreen';
export { WelcomeScreen } from './WelcomeScreen';
