import {message} from '../../../../../core/messages/Message';
import type {SongDraft} from '../../catalogue/Drafts';
import type {CellReader} from '../plan/CellReaders';
import type {PlanInput} from '../plan/Rules';
import {gameFinder} from './GameRows';
import {visibleName} from './Names';

interface SongKeys {
  keyOf(song: Partial<SongDraft>): string;
  /** Refuses a row without an artist that could mean several songs. */
  check: CellReader<SongDraft>;
}

const titleKey = (gameId = '', title = ''): string =>
  visibleName(`${gameId}\0${title}`);

/**
 * The artist tells songs apart only where a title has several, stored or in
 * the file. So a song is not doubled because one side lacks its artist.
 */
export const songKeys = ({
  rows,
  stored,
  games,
}: PlanInput<SongDraft>): SongKeys => {
  const findGame = gameFinder(games);
  const artists = new Map<string, string>();
  const shared = new Set<string>();
  const unsigned = new Set<string>();
  for (const {gameId, title, artist} of stored) {
    const key = titleKey(gameId, title);
    if (artists.has(key)) {
      shared.add(key);
    }
    if (!artist) {
      unsigned.add(key);
    }
    artists.set(key, artist);
  }
  rows.forEach(({game, title, artist}, index) => {
    const above = rows[index - 1];
    if (
      !artist ||
      (title === above?.title && artist === above.artist && game === above.game)
    ) {
      return;
    }
    const key = titleKey(findGame(game)?.id, title);
    if (visibleName(artists.get(key) || artist) !== visibleName(artist)) {
      shared.add(key);
    }
    artists.set(key, artist);
  });
  const storedIds = new Set(stored.map(({id}) => id));
  const hasArtists = rows.some(row => row.artist);

  return {
    keyOf: ({gameId, title, artist = ''}) => {
      const key = titleKey(gameId, title);
      return shared.has(key) ? `${key}\0${visibleName(artist)}` : key;
    },
    check: (row, findings) => {
      if (!row.artist && !row.revision && !storedIds.has(row.id)) {
        const key = titleKey(findGame(row.game)?.id, row.title);
        if (shared.has(key) && !(hasArtists && unsigned.has(key))) {
          findings.fault(row, 'artist', message('imports.faults.severalSongs'));
        }
      }
      return undefined;
    },
  };
};
