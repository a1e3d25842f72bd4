import {nanoid} from '@reduxjs/toolkit';
import batches from 'lodash/chunk';
import type {FeedKind, FeedPage} from '../../core/catalogue/Feed';
import {pause} from '../../core/time/Pause';
import {createSlicedLoop} from '../../core/time/Slices';
import type {StorageService} from '../../services/StorageService';
import {FeedCopy, type Chunk, type Identified} from './FeedCopy';

const FORMAT = 1;
const CHUNKS_PER_READ = 16;

interface StoredCopy {
  cursor?: string;
  whole: boolean;
  size: number;
  keys: string[];
}

interface Manifest {
  format: number;
  shown: StoredCopy;
  incoming: StoredCopy | null;
}

/**
 * A feed as the phone holds it. After a reset the old copy stays shown while
 * the new one comes in beside it.
 */
export class FeedCache<Item extends Identified> {
  shown = new FeedCopy<Item>();
  private incoming: FeedCopy<Item> | null = null;
  private savedManifest: string | null = null;
  private readonly storage: StorageService;
  private readonly kind: FeedKind;

  constructor(storage: StorageService, kind: FeedKind) {
    this.storage = storage;
    this.kind = kind;
  }

  /** The copy that the next page goes into. */
  get filling(): FeedCopy<Item> {
    return this.incoming ?? this.shown;
  }

  /** A missing or damaged cache leaves the feed empty, to be fetched again. */
  async read(): Promise<void> {
    try {
      const text = (await this.storage.getMany([this.kind]))[this.kind];
      const manifest: Manifest = JSON.parse(text ?? '');
      if (manifest.format === FORMAT) {
        this.shown = await this.readCopy(manifest.shown);
        this.incoming =
          manifest.incoming && (await this.readCopy(manifest.incoming));
        this.savedManifest = text;
      }
    } catch {}
  }

  /** Tells whether the shown records changed. */
  async apply(page: FeedPage<Item>): Promise<boolean> {
    if (page.reset) {
      this.incoming = new FeedCopy();
    }
    await this.filling.apply(page);
    if (this.incoming?.whole) {
      this.shown = this.incoming;
      this.incoming = null;
      return true;
    }
    return !this.incoming && page.items.length + page.deletedIds.length > 0;
  }

  /** Stores the changed chunks with the cursor, in one transaction. */
  async save(): Promise<void> {
    const fresh = new Map<Chunk<Item>, string>();
    const keyOf = (chunk: Chunk<Item>): string => {
      const key = chunk.key ?? `${this.kind}/${nanoid(10)}`;
      if (!chunk.key) {
        fresh.set(chunk, key);
      }
      return key;
    };
    const describe = ({
      cursor,
      whole,
      size,
      chunks,
    }: FeedCopy<Item>): StoredCopy => ({
      cursor,
      whole,
      size,
      keys: chunks.filter(chunk => chunk.records.size).map(keyOf),
    });
    const manifest: Manifest = {
      format: FORMAT,
      shown: describe(this.shown),
      incoming: this.incoming && describe(this.incoming),
    };
    const entries: Record<string, string> = {
      [this.kind]: JSON.stringify(manifest),
    };
    if (entries[this.kind] === this.savedManifest) {
      return;
    }
    for (const [chunk, key] of fresh) {
      await pause();
      entries[key] = JSON.stringify(Array.from(chunk.records.values()));
    }
    await this.storage.setMany(entries);
    this.savedManifest = entries[this.kind];
    fresh.forEach((key, chunk) => {
      chunk.key = key;
    });
    await this.sweep(
      new Set([...manifest.shown.keys, ...(manifest.incoming?.keys ?? [])]),
    );
  }

  private async sweep(used: Set<string>): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(
      keys.filter(key => key.startsWith(`${this.kind}/`) && !used.has(key)),
    );
  }

  private async readCopy(stored: StoredCopy): Promise<FeedCopy<Item>> {
    const copy = new FeedCopy<Item>();
    for (const keys of batches(stored.keys, CHUNKS_PER_READ)) {
      const texts = await this.storage.getMany(keys);
      const forEach = createSlicedLoop(1);
      await forEach(keys, key => {
        const text = texts[key] ?? '';
        copy.addChunk(JSON.parse(text), text.length, key);
      });
    }
    if (copy.size !== stored.size) {
      throw new Error('The saved feed is incomplete');
    }
    copy.cursor = stored.cursor;
    copy.whole = stored.whole;
    return copy;
  }
}
