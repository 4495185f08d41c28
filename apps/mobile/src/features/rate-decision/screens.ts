export { RateDecisionScreen } from './RateDecisionScreen';
