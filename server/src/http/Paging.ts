import type {Page} from '../../../core/api/Envelope';

/** Reads one item past the page, to tell whether there are more. */
export const readPage = async <Item>(
  size: number,
  read: (limit: number) => Promise<Item[]>,
  cursorAfter: (item: Item) => string,
): Promise<Page<Item>> => {
  const items = await read(size + 1);
  const more = items.length > size;
  return {
    items: items.slice(0, size),
    cursor: more ? cursorAfter(items[size - 1]) : null,
    more,
  };
};
