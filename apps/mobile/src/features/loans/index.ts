export { LoanList } from './LoanList';
