export * from './decide-rate';
export * from './latest';
export * from './offers';
export * from './switch-request';
export * from './shares';
export * from './terms';
