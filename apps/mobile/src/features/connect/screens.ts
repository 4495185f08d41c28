export { ConnectScreen } from './ConnectScreen';
export { DuplicatesScreen } from './DuplicatesScreen';
export { SigningScreen } from './SigningScreen';
