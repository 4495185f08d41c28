export { bankIdLink } from './bankid-link';
export { connectorFor } from './berlin-group';
export * from './connector';
