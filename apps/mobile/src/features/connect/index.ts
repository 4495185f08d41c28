export { BankNotices } from './BankNotices';
export { ConnectedBanks } from './ConnectedBanks';
export { useBankRefresh } from './use-bank-refresh';
