/** The part of a query result that `QueryState` reads. */
export type QueryView<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

/** Presents `data`, which is computed from `queries`, as one query that fails when any does. */
export function combineQueries<Data>(
  queries: readonly QueryView<unknown>[],
  data: Data | undefined,
): QueryView<Data> {
  return {
    data,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
