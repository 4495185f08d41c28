export { Disclaimer } from './Disclaimer';
export { PointsTag } from './PointsTag';
export { Spread } from './Spread';
export { WithReview } from './WithReview';
