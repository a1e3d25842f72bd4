import {fold, foldSymbols} from '../text/Fold';
import {consonantsOf} from '../text/Loanwords';
import {remember} from '../text/Remember';
import {hasKana, soundOf} from '../text/Sound';
import {TermIndex} from '../text/TermIndex';
import type {Song} from './Song';
import {titleKey} from './TitleKey';

export interface Entry {
  song: Song;
  /** All of this title, itself too. Each is found by the others' names. */
  namesakes: Entry[];
  /** The mark of the latest search that listed it. */
  listedBy: object | null;
}

type Key = [field: TermIndex<Entry>, text: string];

/** The names of songs, folded once and ready to be searched. */
export class SongIndex {
  readonly titles = new TermIndex<Entry>();
  /** Aliases and readings. */
  readonly aliases = new TermIndex<Entry>();
  readonly titleSounds = new TermIndex<Entry>();
  /** Leads to the texts of `titleSounds`, so nothing need be removed from it. */
  readonly soundsByConsonants = new TermIndex<string>();
  readonly titleSymbols = new TermIndex<Entry>();
  readonly artists = new TermIndex<Entry>();
  readonly artistSounds = new TermIndex<Entry>();
  private readonly entries = new Map<string, Entry>();

  ids(): string[] {
    return Array.from(this.entries.keys());
  }

  /** Adds or replaces a song. One that is already in costs a look-up. */
  put(song: Song): void {
    if (this.entries.get(song.id)?.song === song) {
      return;
    }
    this.remove(song.id);
    const entry: Entry = {song, namesakes: [], listedBy: null};
    this.entries.set(song.id, entry);
    entry.namesakes = this.titles.add(titleKey(song), entry);
    this.keysOf(song).forEach(key => {
      const isNew = key[0].add(key[1], entry).length === 1;
      if (isNew && key[0] === this.titleSounds) {
        this.soundsByConsonants.add(consonantsOf(key[1]), key[1]);
      }
    });
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (entry) {
      this.entries.delete(id);
      this.titles.remove(titleKey(entry.song), entry);
      this.keysOf(entry.song).forEach(key => key[0].remove(key[1], entry));
    }
  }

  /** The songs of that song's title, in any game. */
  namesakesOf(song: Song): Song[] {
    return this.titles.ownersOf(titleKey(song)).map(entry => entry.song);
  }

  private readonly keysOfArtist = remember((artist): Key[] => {
    const name = fold(artist) || foldSymbols(artist);
    const keys: Key[] = name ? [[this.artists, name]] : [];
    return hasKana(name) ? [...keys, [this.artistSounds, soundOf(name)]] : keys;
  });

  private keysOf(song: Song): Key[] {
    const keys = this.keysOfArtist(song.artist).slice();
    const names = [titleKey(song)];
    song.aliases.concat(song.reading ?? []).forEach(alias => {
      const name = fold(alias) || foldSymbols(alias);
      if (name && !names.includes(name)) {
        names.push(name);
        keys.push([this.aliases, name]);
      }
    });
    names
      .filter(hasKana)
      .forEach(name => keys.push([this.titleSounds, soundOf(name)]));
    const symbols = foldSymbols(song.title);
    if (symbols) {
      keys.push([this.titleSymbols, symbols]);
    }
    return keys;
  }
}
