/** The body of every refusal. `fields` maps an input's path to its message. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface List<Item> {
  items: Item[];
}

/** `cursor` is sent back as `?cursor=` for the next page. */
export interface Page<Item> extends List<Item> {
  cursor: string | null;
  more: boolean;
}
