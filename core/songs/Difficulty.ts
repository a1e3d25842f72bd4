import sortBy from 'lodash/sortBy';
import type {Game} from '../games/Game';
import {remember} from '../text/Remember';
import {levelValue} from './Level';
import type {Chart} from './Song';

const WITH_MODE =
  /^(DX|STD|SP|DP|DRUM|GUITAR|BASS|SHORT CUT|FULL SONG|REMIX) (.+)/;

// Players' own short forms, where those are not the first three letters.
const SHORT_FORMS = new Map(
  Object.entries({
    'RE:MASTER': 'Re:M',
    DOUBLE: 'D',
    EXCEED: 'XCD',
    GRAVITY: 'GRV',
    GUITAR: 'GTR',
    HEAVENLY: 'HVN',
    MAXIMUM: 'MXM',
    NABLA: 'NBL',
    SINGLE: 'S',
    VIVID: 'VVD',
  }),
);

const shorten = (name: string): string => {
  const words = name.split(/\s+/).map(word => Array.from(word));
  if (words.length > 1) {
    return words.map(letters => letters[0]).join('');
  }
  const plus = name.endsWith('+') ? '+' : '';
  return words[0].length - plus.length > 4
    ? (SHORT_FORMS.get(name) ?? words[0].slice(0, 3).join('') + plus)
    : name;
};

export interface DifficultyParts {
  /** The way of playing, shortened: `DX`, `SP`, `GTR`, or empty. */
  mode: string;
  /** The rest, in capitals: `MASTER`. */
  tier: string;
  /** `MAS`, or just `M` beside a mode, as in `SPA` for SP ANOTHER. */
  mark: string;
}

export const difficultyParts = remember((difficulty): DifficultyParts => {
  const name = difficulty.toUpperCase();
  const [, mode, tier] = WITH_MODE.exec(name) ?? [name, '', name];
  const short = shorten(tier);
  const letter = tier === 'BEGINNER' ? 'b' : Array.from(tier)[0];
  return {
    mode: shorten(mode),
    tier,
    mark: mode && short.length > 2 ? letter : short,
  };
});

/** In the game's order of difficulties, and then by level. */
export const inGameOrder = (
  charts: readonly Chart[],
  game: Game | undefined,
): Chart[] => {
  const names = game?.difficultyNames ?? [];
  return sortBy(
    charts,
    ({difficulty}) =>
      names.includes(difficulty) ? names.indexOf(difficulty) : names.length,
    ({level}) => levelValue(level),
  );
};
