/** Only what differs is sent, so that a save undoes nothing that was changed elsewhere. */
export const changedFields = <Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field as keyof Fields]),
  ) as Partial<Fields>;
