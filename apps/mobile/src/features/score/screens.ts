export { SubScoreScreen } from './SubScoreScreen';
