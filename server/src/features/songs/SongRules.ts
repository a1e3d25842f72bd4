import findIndex from 'lodash/findIndex';
import type {Chart} from '../../../../core/songs/Song';
import {partId, type ChartDraft, type WriteRules} from '../catalogue/Drafts';
import {requireGames} from '../games/GameRules';

/**
 * A chart keeps an id that is its song's, once. Any other takes the id of a
 * chart left over with its difficulty and level, or else is new.
 */
export const withOwnIds = (
  charts: ChartDraft[],
  stored: readonly Chart[],
): ChartDraft[] => {
  const unclaimed = [...stored];
  const claim = (likeness: Partial<Chart>): string | undefined => {
    const index = findIndex(unclaimed, likeness);
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0].id;
  };
  const ids = charts.map(({id}) => claim({id}));
  return charts.map((chart, index) => ({
    ...chart,
    id: ids[index] ?? claim({difficulty: chart.difficulty, level: chart.level}),
  }));
};

export const songRules: WriteRules<'songs'> = async (tx, stamp, {save}) => {
  await requireGames(tx, save);

  return (draft, id) => ({
    id,
    revision: stamp.revision,
    gameId: draft.gameId,
    title: draft.title,
    artist: draft.artist,
    genre: draft.genre,
    reading: draft.reading,
    aliases: draft.aliases,
    addedAt: draft.addedAt,
    bpm: draft.bpm,
    bpmMin: draft.bpmMin,
    charts: draft.charts.map((chart, index) => ({
      id: chart.id ?? partId(id, stamp, index),
      songId: id,
      difficulty: chart.difficulty,
      level: chart.level,
      constant: chart.constant,
      notes: chart.notes,
      addedAt: chart.addedAt,
    })),
  });
};
