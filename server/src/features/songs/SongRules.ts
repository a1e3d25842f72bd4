import {partId, type WriteRules} from '../catalogue/Drafts';
import {requireGames} from '../games/GameRules';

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
