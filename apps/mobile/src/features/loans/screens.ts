export { LoanEditorScreen } from './LoanEditorScreen';
export { LoanScreen } from './LoanScreen';
