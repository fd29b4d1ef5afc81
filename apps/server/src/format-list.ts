const MAX_LISTED_VALUE_COUNT = 20;

/** Joins `values` for a command's report, and abbreviates a long list. */
export function formatList(values: (string | number)[]): string {
  const list = values.slice(0, MAX_LISTED_VALUE_COUNT).join(', ');
  return values.length > MAX_LISTED_VALUE_COUNT ? `${list}, … (${values.length} in total)` : list;
}
