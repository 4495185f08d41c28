export { useReviewTexts } from './texts';
export { useDebtFreeText } from './use-debt-free-text';
export { benchmarkDate, type Reviewed, useReview } from './use-review';
export { useBandText } from './use-band-text';
