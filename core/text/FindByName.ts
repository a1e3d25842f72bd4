import {fold} from './Fold';

/** For the short lists: games and regions. */
export const findByName = <Item extends {name: string; aliases?: string[]}>(
  items: readonly Item[],
  query: string,
): Item[] => {
  const needle = fold(query);
  return items.filter(({name, aliases = []}) =>
    [name, ...aliases].some(text => fold(text).includes(needle)),
  );
};
