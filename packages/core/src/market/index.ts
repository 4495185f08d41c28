export * from './decide-rate';
export * from './latest';
export * from './offers';
