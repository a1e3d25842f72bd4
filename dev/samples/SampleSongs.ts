import {subDays} from 'date-fns/subDays';
import type {Song} from '../../core/songs/Song';
import {dayOf} from '../../core/songs/SongFilter';
import {SAMPLE_GAMES, type SampleGameId} from './SampleGames';
import {SAMPLE_TRACKS} from './SampleTracks';

type Grading = (value: number) => {level: string; constant: number | null};

const tenths = (value: number): number => Math.round(value * 10) / 10;
const whole: Grading = value => ({level: value.toFixed(), constant: null});
const hundredths: Grading = value => ({
  level: tenths(value).toFixed(2),
  constant: null,
});
const withPlus: Grading = value => {
  const constant = tenths(value);
  const plus = constant % 1 > 0.55 ? '+' : '';
  return {level: Math.floor(constant) + plus, constant};
};

interface Scale {
  grade: Grading;
  /** Of the hardest chart, from the gentlest track to the fiercest. */
  top: [number, number];
  /** Only hard tracks get this difficulty, and later than the rest. */
  extra?: string;
}

const SCALES: Record<SampleGameId, Scale> = {
  maimai: {grade: withPlus, top: [10.5, 14.9], extra: 'Re:MASTER'},
  chunithm: {grade: withPlus, top: [10.6, 15.4], extra: 'ULTIMA'},
  ongeki: {grade: withPlus, top: [10.4, 15.2], extra: 'LUNATIC'},
  wacca: {grade: withPlus, top: [10, 14.2], extra: 'INFERNO'},
  sdvx: {grade: whole, top: [15, 20]},
  iidx: {grade: whole, top: [8, 12], extra: 'SP LEGGENDARIA'},
  ddr: {grade: whole, top: [11, 19], extra: 'CHALLENGE'},
  jubeat: {grade: whole, top: [8, 10]},
  popn: {grade: whole, top: [36, 50]},
  gitadora: {grade: hundredths, top: [6, 9.8]},
  taiko: {grade: whole, top: [7, 10], extra: 'URA'},
  piu: {grade: whole, top: [16, 27]},
};

const HARD_FROM = 7;
const EXTRA_AFTER_DAYS = 60;

/** Each difficulty with its share of the hardest level. */
const ladderOf = (gameId: SampleGameId, hardness: number) => {
  const names = SAMPLE_GAMES.find(({id}) => id === gameId)!.difficultyNames;
  const played = names.filter(
    name => hardness >= HARD_FROM || name !== SCALES[gameId].extra,
  );
  const ladders =
    gameId === 'piu'
      ? [
          Array<string>(hardness + 3).fill('SINGLE'),
          Array<string>(hardness).fill('DOUBLE'),
        ]
      : [false, true].map(double =>
          played.filter(name => name.startsWith('DP') === double),
        );
  return ladders.flatMap(ladder =>
    ladder.map((difficulty, step) => ({
      difficulty,
      share: ((step + 1) / ladder.length) ** 0.75,
    })),
  );
};

const genreOf = (title: string, bpm: number): string => {
  if (bpm >= 200) {
    return 'Hardcore';
  }
  if (/[ぁ-ヶ]/.test(title)) {
    return bpm >= 170 ? 'Anime' : 'J-Pop';
  }
  return /[一-힣]/.test(title)
    ? 'Asian Pop'
    : bpm >= 160
      ? 'Drum & Bass'
      : 'Dance';
};

/** The sample tracks as songs of the sample games, dated back from `now`. */
export const sampleSongs = (now = new Date()): Song[] => {
  const daysAgo = (days: number): string | null =>
    days >= 0 ? dayOf(subDays(now, days)) : null;

  return SAMPLE_TRACKS.trim()
    .split('\n')
    .flatMap((line, track) => {
      const [title, artist, tempo, hard, games, reading, aliases] =
        line.split(';');
      const [bpm, bpmMin = null] = tempo.split('-').map(Number).reverse();
      const hardness = Number(hard);

      return games.split(',').map(entry => {
        const [gameId, age] = entry.split(' ') as [SampleGameId, string?];
        const id = `${gameId}-song-${track + 1}`;
        const {grade, top, extra} = SCALES[gameId];
        const hardest = top[0] + ((top[1] - top[0]) * hardness) / 9;
        return {
          id,
          revision: 1,
          gameId,
          title,
          artist,
          genre: genreOf(title + (reading ?? ''), bpm),
          reading: reading || null,
          aliases: aliases?.split('|') ?? [],
          addedAt: daysAgo(Number(age)),
          bpm,
          bpmMin,
          charts: ladderOf(gameId, hardness).map(({difficulty, share}, at) => ({
            id: `${id}-${at}`,
            songId: id,
            difficulty,
            ...grade((hardest - (track % 4) / 10) * share),
            notes: Math.round(bpm * share ** 1.5 * (4 + hardness / 2)) + track,
            addedAt:
              difficulty === extra
                ? daysAgo(Number(age) - EXTRA_AFTER_DAYS)
                : null,
          })),
        };
      });
    });
};
