// The package has no types. This is the part that we use.
declare module 'jsonstat-toolkit' {
  interface Dataset {
    /** Calls `read` for each cell, and gives the results that are not undefined. */
    Unflatten<Row>(
      read: (coordinates: Record<string, string>, cell: { value: unknown }) => Row | undefined,
    ): Row[];
  }

  /** Takes only an object here, since it would fetch a string as an address. */
  export default function JSONstat(response: object): Dataset;
}
