export { codeSent, newcomerGuided, sessionEnded, sessionSlice, sessionStarted } from './slice';
export { readToken, writeToken } from './token';
