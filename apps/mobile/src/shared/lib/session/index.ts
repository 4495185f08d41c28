export { awaitedCodeSlice, codeSent, hasLapsed } from './awaited-code';
export { deletionUnanswered, lostDeletionSlice } from './lost-deletion';
export { newcomerGuided, sessionEnded, sessionSlice, sessionStarted } from './slice';
export { readToken, writeToken } from './token';
