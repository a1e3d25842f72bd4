import sortedIndex from 'lodash/sortedIndex';
import {compareText} from '../text/Compare';
import type {SlicedLoop} from './Slices';

const PILE = 32;

/**
 * A stable sort that deals the items into small piles between sampled keys, and
 * so can stop for a frame where one `sort` cannot.
 */
export const sortInSlices = async <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  forEach: SlicedLoop,
): Promise<Item[]> => {
  const bounds = items
    .filter((_item, at) => at % PILE === 0)
    .map(keyOf)
    .sort();
  const piles = Array.from({length: bounds.length + 1}, (): Item[] => []);
  await forEach(items, item =>
    piles[sortedIndex(bounds, keyOf(item))].push(item),
  );

  const sorted: Item[] = [];
  await forEach(piles, pile =>
    pile
      .sort((one, other) => compareText(keyOf(one), keyOf(other)))
      .forEach(item => sorted.push(item)),
  );
  return sorted;
};
