export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export * from './app';
export { device } from './device';
export * from './server';
export { holdNextAnswer, sentBodies } from './network';
