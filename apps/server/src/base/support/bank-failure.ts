/** What the connector reports, and a connection or an alert stores. */
export interface BankFailure {
  kind: 'reconnect' | 'rate-limited' | 'timeout' | 'unreachable' | 'refused' | 'nonsense';
  /** The bank's own words, as one short line. */
  bankText: string | null;
}
