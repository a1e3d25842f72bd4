import {message} from '../../../../core/messages/Message';
import {isAnyOf} from '../../database/Bulk';
import type {Transaction} from '../../database/Database';
import {faultIn, Refusal} from '../../http/Refusal';
import {games, machines, songs} from '../catalogue/CatalogueTables';
import type {GameDraft, WriteRules} from '../catalogue/Drafts';

export const requireGames = async (
  tx: Transaction,
  users: readonly {gameId: string}[],
): Promise<void> => {
  const ids = [...new Set(users.map(user => user.gameId))];
  if ((await tx.$count(games, isAnyOf(games.id, ids))) < ids.length) {
    throw faultIn('gameId', message('catalogue.unknownGame'));
  }
};

const requireUnused = async (
  tx: Transaction,
  ids: readonly string[],
): Promise<void> => {
  const uses = {
    machines: await tx.$count(machines, isAnyOf(machines.gameId, ids)),
    songs: await tx.$count(songs, isAnyOf(songs.gameId, ids)),
  };
  if (uses.machines || uses.songs) {
    throw new Refusal(409, message('catalogue.gameInUse', uses));
  }
};

// Files name a game in any letter case, so two names must differ by more.
const requireDistinctNames = (
  all: readonly Pick<GameDraft, 'name'>[],
): void => {
  const seen = new Set<string>();
  for (const {name} of all) {
    if (seen.has(name.toLowerCase())) {
      throw faultIn('name', message('catalogue.gameNameTaken', {name}));
    }
    seen.add(name.toLowerCase());
  }
};

export const gameRules: WriteRules<'games'> = async (
  tx,
  {revision},
  {save, remove},
) => {
  await requireUnused(tx, remove);
  const touched = new Set([...remove, ...save.map(game => game.id)]);
  const stored = await tx.select({id: games.id, name: games.name}).from(games);
  requireDistinctNames([...stored.filter(({id}) => !touched.has(id)), ...save]);

  return (draft, id) => ({
    id,
    revision,
    name: draft.name,
    color: draft.color,
    portalUrl: draft.portalUrl,
    extraPortals: draft.extraPortals,
    difficultyNames: draft.difficultyNames,
    ratingFormula: draft.ratingFormula,
  });
};
