import { range } from 'd3-array';

export type IdFactory = () => string;

interface Identified {
  id: string;
}

export function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map(item => (item.id === id ? update(item) : item));
}

/** Replaces the item with the id of `newItem`, or appends `newItem`. */
export function upsertById<Item extends Identified>(
  items: Item[],
  newItem: Item,
): Item[] {
  return items.some(item => item.id === newItem.id)
    ? updateById(items, newItem.id, () => newItem)
    : [...items, newItem];
}

export function removeById<Item extends Identified>(
  items: Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

export function indexById<Item extends Identified>(
  items: Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}

/** Sets the `order` of each item to its array index. */
export function assignOrder<Item>(items: Item[]): (Item & { order: number })[] {
  return items.map((item, order) => ({ ...item, order }));
}

export function splitIntoChunks<Item>(
  items: Item[],
  chunkSize: number,
): Item[][] {
  return range(0, items.length, chunkSize).map(startIndex =>
    items.slice(startIndex, startIndex + chunkSize),
  );
}

/** Splits `items` into the fewest chunks of at most `maxChunkSize`, of about equal size. */
export function splitIntoEvenChunks<Item>(
  items: Item[],
  maxChunkSize: number,
): Item[][] {
  const chunkCount = Math.ceil(items.length / maxChunkSize);
  return splitIntoChunks(items, Math.ceil(items.length / chunkCount));
}
