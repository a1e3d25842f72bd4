import type {FeedPage} from '../../core/catalogue/Feed';
import {pause} from '../../core/time/Pause';

// A UTF-16 unit is at most three bytes of UTF-8, so a chunk stays under 500 KB.
const CHUNK_LENGTH = 160_000;

export interface Identified {
  id: string;
}

export interface Chunk<Item> {
  records: Map<string, Item>;
  /** The length of its records as JSON, give or take a bracket. */
  length: number;
  /** Where exactly this content is stored; null once it has changed. */
  key: string | null;
}

/** One copy of a feed, kept in chunks so that a small change touches few. */
export class FeedCopy<Item extends Identified> {
  cursor: string | undefined;
  whole = false;
  readonly chunks: Chunk<Item>[] = [];
  private readonly homes = new Map<string, Chunk<Item>>();

  get size(): number {
    return this.homes.size;
  }

  /** Frozen, so that the store does not walk it. */
  items(): readonly Item[] {
    return Object.freeze(
      ([] as Item[]).concat(
        ...this.chunks.map(chunk => Array.from(chunk.records.values())),
      ),
    );
  }

  addChunk(records: Item[], length: number, key: string | null): Chunk<Item> {
    const chunk: Chunk<Item> = {records: new Map(), length, key};
    for (const record of records) {
      chunk.records.set(record.id, record);
      this.homes.set(record.id, chunk);
    }
    this.chunks.push(chunk);
    return chunk;
  }

  async apply(page: FeedPage<Item>): Promise<void> {
    page.deletedIds.forEach(id => this.remove(id));
    for (const record of page.items) {
      const length = JSON.stringify(record).length + 1;
      const home = [this.remove(record.id), this.chunks.at(-1)].find(
        chunk => chunk && chunk.length + length <= CHUNK_LENGTH,
      );
      if (home) {
        home.records.set(record.id, record);
        home.length += length;
        home.key = null;
        this.homes.set(record.id, home);
      } else {
        if (this.chunks.length) {
          await pause();
        }
        this.addChunk([record], length, null);
      }
    }
    this.cursor = page.cursor;
    this.whole ||= !page.more;
  }

  private remove(id: string): Chunk<Item> | undefined {
    const home = this.homes.get(id);
    if (home) {
      home.length -= JSON.stringify(home.records.get(id)).length + 1;
      home.records.delete(id);
      home.key = null;
      this.homes.delete(id);
    }
    return home;
  }
}
