import { replaceEqualDeep } from '@tanstack/react-query';

function isItemList(value: unknown): value is { id: string }[] {
  return Array.isArray(value);
}

/**
 * Keeps the identity of each unchanged item, so that its row does not render again. The default
 * structural sharing compares by index, which fails for every item after an insertion.
 */
export function shareItemsById(previous: unknown, next: unknown): unknown {
  if (!isItemList(previous) || !isItemList(next)) return next;
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => replaceEqualDeep(previousById.get(item.id), item));
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}
