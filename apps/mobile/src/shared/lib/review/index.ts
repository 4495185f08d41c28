export { linkWithPlan, useLinkedPlan } from './plan-link';
export { useReviewTexts } from './texts';
export { useDebtFreeText } from './use-debt-free-text';
export { benchmarkDate, type ReviewContext, useFacts, useReview } from './use-review';
export { useBandText } from './use-band-text';
export { useEstimateText } from './use-estimate-text';
export { lastChecked } from './last-checked';
