import type {Game} from '../games/Game';
import {levelValue} from './Level';
import type {Song} from './Song';

// Past this many, as with levels in hundredths, only halves are offered.
const MAX_LEVEL_STEPS = 60;

/** What one game's songs offer the filters. */
export interface GameChoices {
  /** With their counts of songs. */
  genres: Map<string, number>;
  difficulties: Set<string>;
  levels: Set<string>;
}

export interface LevelStep {
  value: number;
  label: string;
}

export const addChoices = (
  byGame: Map<string, GameChoices>,
  {gameId, genre, charts}: Song,
): void => {
  const choices: GameChoices = byGame.get(gameId) ?? {
    genres: new Map(),
    difficulties: new Set(),
    levels: new Set(),
  };
  byGame.set(gameId, choices);
  if (genre) {
    choices.genres.set(genre, (choices.genres.get(genre) ?? 0) + 1);
  }
  charts.forEach(chart => {
    choices.difficulties.add(chart.difficulty);
    choices.levels.add(chart.level);
  });
};

/** The largest first. */
export const genresOf = (
  choices: GameChoices[],
): {genre: string; count: number}[] => {
  const counts = new Map<string, number>();
  choices.forEach(({genres}) =>
    genres.forEach((count, genre) =>
      counts.set(genre, (counts.get(genre) ?? 0) + count),
    ),
  );
  return Array.from(counts, ([genre, count]) => ({genre, count})).sort(
    (one, other) =>
      other.count - one.count || (one.genre < other.genre ? -1 : 1),
  );
};

/** In the games' own order. */
export const difficultiesOf = (
  choices: GameChoices[],
  games: readonly Game[],
): string[] => {
  const used = choices.flatMap(({difficulties}) => Array.from(difficulties));
  const listed = games
    .flatMap(game => game.difficultyNames)
    .filter(name => used.includes(name));
  return Array.from(new Set([...listed, ...used]));
};

/** The ends that a level range can have, lowest first. */
export const levelStepsOf = (choices: GameChoices[]): LevelStep[] => {
  const labels = new Map<number, string>();
  choices.forEach(({levels}) =>
    levels.forEach(level => {
      const value = levelValue(level);
      if (value !== null && level.includes('+')) {
        labels.set(value, level.replace('?', ''));
      } else if (value !== null && !labels.has(value)) {
        labels.set(value, String(value));
      }
    }),
  );
  return Array.from(labels, ([value, label]) => ({value, label}))
    .sort((one, other) => one.value - other.value)
    .filter(
      ({value}, at, {length}) =>
        length <= MAX_LEVEL_STEPS ||
        Number.isInteger(value * 2) ||
        at === 0 ||
        at === length - 1,
    );
};

export const levelLabel = (steps: LevelStep[], value: number): string =>
  steps.find(step => step.value === value)?.label ?? String(value);
