export * from './amortization';
export * from './debt';
export * from './duration';
export * from './rate';
export { formatSum, type Mark, type Sum } from './sum';
