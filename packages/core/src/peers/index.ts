export * from './bands';
export { percentileIn } from './percentile';
export * from './sample';
