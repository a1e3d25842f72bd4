import type {Game, Portal} from '../../../../../core/games/Game';
import {gameSchema} from '../../../../../core/games/GameSchema';
import {message} from '../../../../../core/messages/Message';
import type {GameDraft} from '../../catalogue/Drafts';
import type {ExportRow} from '../files/Columns';
import {readList, writeList} from '../files/ListCell';
import {
  fromCells,
  fromSchema,
  NOTHING,
  type CellReader,
} from '../plan/CellReaders';
import {planRecords, type Plan} from '../plan/Plan';
import type {PlanInput} from '../plan/Rules';
import {looseName} from './Names';

const NEW_GAME: GameDraft = {
  name: '',
  color: '#4F7EE8',
  portalUrl: null,
  extraPortals: [],
  difficultyNames: [],
  ratingFormula: null,
};

export const gameFinder = (
  games: Game[],
): ((name: string) => Game | undefined) => {
  const byName = new Map([
    ...games.map(game => [looseName(game.name), game] as const),
    ...games.map(game => [game.name, game] as const),
  ]);
  return name => byName.get(name) ?? byName.get(looseName(name));
};

export const gameCell = (games: Game[]): CellReader<{gameId: string}> => {
  const findGame = gameFinder(games);
  const faults = {game: message('imports.faults.unknownGame')};
  return fromCells(['game'], name => {
    const game = findGame(name);
    if (game) {
      return {ok: true, value: {gameId: game.id}};
    }
    return name ? {ok: false, faults} : NOTHING;
  });
};

/** `Japan=https://…`, `Japan: https://…`, or an address, named by its host. */
const readPortal = (text: string): Portal => {
  const start = Math.max(text.search(/https?:\/\//i), 0);
  const url = text.slice(start);
  const label = text.slice(0, start).trim().replace(/[=:]$/, '');
  return {label: label || (url.split('/')[2] ?? url), url};
};

export const planGames = (input: PlanInput<GameDraft>): Plan<GameDraft> =>
  planRecords<GameDraft, GameDraft, never>(
    'games',
    {
      readers: [
        fromSchema(gameSchema, 'name'),
        fromSchema(gameSchema, 'color'),
        fromSchema(gameSchema, 'portalUrl'),
        fromSchema(gameSchema, 'extraPortals', text =>
          readList(text).map(readPortal),
        ),
        fromSchema(gameSchema, 'difficultyNames', readList, 'difficulties'),
        fromSchema(gameSchema, 'ratingFormula', looseName),
      ],
      keyFields: ['name'],
      keyOf: ({name}) => looseName(name),
      unique: true,
      apply: (fields, stored = NEW_GAME) => ({...stored, ...fields}),
      finish: (draft, {row, fields}, _parts, stored) => {
        if (!stored && !fields.color) {
          input.findings.assume('colour', row);
        }
        return draft;
      },
    },
    input,
  );

export const gameRows = (game: Game): ExportRow[] => [
  {
    name: game.name,
    color: game.color,
    portal_url: game.portalUrl,
    extra_portals: writeList(
      game.extraPortals.map(({label, url}) => `${label}=${url}`),
    ),
    difficulties: writeList(game.difficultyNames),
    rating_formula: game.ratingFormula,
    id: game.id,
    revision: game.revision,
  },
];
