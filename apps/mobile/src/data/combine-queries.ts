/** The part of a query result that `QueryState` reads. */
export type QueryView<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

/** Has data once both queries do, and fails when either does. */
export function combineQueries<First, Second, Data>(
  first: QueryView<First>,
  second: QueryView<Second>,
  combine: (firstData: First, secondData: Second) => Data,
): QueryView<Data> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : combine(first.data, second.data),
    isError: first.isError || second.isError,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
