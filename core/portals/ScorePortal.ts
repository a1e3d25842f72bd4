import uniqBy from 'lodash/uniqBy';
import type {Game} from '../games/Game';
import {secureAddress} from './Address';

export interface ScorePortal {
  key: string;
  game: Game;
  /** Null for the game's main site. */
  label: string | null;
  url: string;
}

/** Each game's main site, then its further ones. */
export const portalsOf = (games: readonly Game[]): ScorePortal[] =>
  uniqBy(
    games.flatMap(game =>
      [{label: null, url: game.portalUrl}, ...game.extraPortals].flatMap(
        ({label, url: given}) => {
          const url = secureAddress(given ?? '');
          return url ? [{key: `${game.id} ${url}`, game, label, url}] : [];
        },
      ),
    ),
    portal => portal.key,
  );
