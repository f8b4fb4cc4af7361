export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Splits `items` into consecutive groups. `isBoundary` is not called for the first item. */
export function splitIntoGroups<Item>(
  items: Item[],
  isBoundary: (
    item: Item,
    group: NonEmptyArray<Item>,
    index: number,
  ) => boolean,
): NonEmptyArray<Item>[] {
  const groups: NonEmptyArray<Item>[] = [];
  items.forEach((item, index) => {
    const group = groups.at(-1);
    if (group && !isBoundary(item, group, index)) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}

export function getLastItem<Item>(items: NonEmptyArray<Item>): Item {
  return items.at(-1) ?? items[0];
}

export function getAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Returns the lower median, or 0 for no values. */
export function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for no items. */
export function getFraction<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}
