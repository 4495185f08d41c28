export { ChangeLoanScreen } from './editor/ChangeLoanScreen';
export { NewLoanScreen } from './editor/NewLoanScreen';
export { LoanScreen } from './LoanScreen';
