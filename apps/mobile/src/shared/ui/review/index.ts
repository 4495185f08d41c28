export { Disclaimer } from './Disclaimer';
export { EffectStrip } from './EffectStrip';
export { EstimateMark } from './EstimateMark';
export { FirstFew } from './FirstFew';
export { PointsTag } from './PointsTag';
export { SmallLink } from './SmallLink';
export { Spread } from './Spread';
export { WithReview } from './WithReview';
