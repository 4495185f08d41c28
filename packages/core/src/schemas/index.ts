// An entry point of its own, so that the app can show a score before it loads zod.
export * from './account';
export * from './alerts';
export * from './bank';
export * from './fields';
export * from './forms';
export * from './loan';
export * from './market';
export * from './overview';
export * from './profile';
export * from './typed';
