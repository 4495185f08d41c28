export { EditLoanScreen } from './editor/EditLoanScreen';
export { NewLoanScreen } from './editor/NewLoanScreen';
export { LoanScreen } from './LoanScreen';
