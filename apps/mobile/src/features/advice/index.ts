export { AdviceCardView } from './AdviceCardView';
export { shownCards } from './dismissals';
export { EstimateLink } from './EstimateLink';
