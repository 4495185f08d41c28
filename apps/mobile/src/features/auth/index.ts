export { WelcomePreview } from './WelcomeIntro';
