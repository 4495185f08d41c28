/** What the server works out from the loans and the household. An answer with one of these is dropped when they change. */
export const DERIVED_TAGS = ['Loan', 'Scores', 'Compare'] as const;

export const MORTGAGE_TAGS = ['Overview', ...DERIVED_TAGS] as const;

export const ALL_TAGS = [
  ...MORTGAGE_TAGS,
  'Profile',
  'Banks',
  'Connections',
  'Notifications',
  'SwitchRequests',
] as const;
