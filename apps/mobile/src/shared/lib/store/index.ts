export { useSignedIn, useStoreDispatch, useStoreSelector } from './hooks';
export { keepFresh } from './keep-fresh';
export { openStore, type Store } from './open';
export { type BankSigning, signingAnswered, signingForgotten, signingStarted } from './signing';
