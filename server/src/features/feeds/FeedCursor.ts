/** A feed's latest revision, and the random tag that names it. */
export interface Head {
  revision: number;
  tag: string;
}

/** A reader has every record up to here, in `(revision, id)` order. */
export interface Position {
  revision: number;
  id: string;
  /** It began after this revision, so it needs no deletion up to it. */
  floor: number;
}

/**
 * The tag is that of the head at which the page was read, even in mid-copy:
 * which records a page skips depends on every edit up to the head, so the copy
 * is only good on a database that still has them all.
 */
interface Cursor {
  tag: string;
  /** Absent once the reader has everything. */
  position?: Position;
}

const CURSOR = /^(\w{1,32})(?:\.(\d{1,9})\.(\d{1,9})\.([\w-]{1,64}))?$/;

export const writeCursor = ({tag, position}: Cursor): string =>
  position
    ? [tag, position.floor, position.revision, position.id].join('.')
    : tag;

export const readCursor = (text: string): Cursor | null => {
  const match = CURSOR.exec(text);
  if (!match) {
    return null;
  }
  const [, tag, floor, revision, id] = match;
  return id ? {tag, position: {floor: +floor, revision: +revision, id}} : {tag};
};
