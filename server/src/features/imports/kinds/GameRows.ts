import type {Game, Portal} from '../../../../../core/games/Game';
import {gameSchema} from '../../../../../core/games/GameSchema';
import {message} from '../../../../../core/messages/Message';
import type {GameDraft} from '../../catalogue/Drafts';
import {LAYOUTS, type ExportRow, type Row} from '../files/Columns';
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

// A total, a source, a date, a sentence or a ruled line.
const FOOTER =
  /^[^\p{L}]*$|^(※|\* |# |\/\/|©)|^((grand )?total|sum|source|notes?|summe|gesamt|stand|quelle|[合総小]?計|注|備考|出典|以上)( ?[:：]| ?\d|$)|\d ?(games|rows|spiele|件|機種)$|\d{4}[-/年]\d|\d[/.]\d{4}|https?:|( \S+){3}\.$|。$/iu;

const isBare = (row: Row): boolean =>
  LAYOUTS.games.columns.every(column => column === 'name' || !row[column]);

/** A game needs only a name, so any line under the table would make one. */
const footerCheck = (games: Game[]): CellReader<GameDraft> => {
  const findGame = gameFinder(games);
  return (row, findings) => {
    if (
      findings.isValid(row) &&
      isBare(row) &&
      FOOTER.test(row.name) &&
      !findGame(row.name)
    ) {
      findings.fault(row, null, message('imports.faults.footer'));
    }
    return undefined;
  };
};

/** Without a bar, `BASIC, EXPERT` is still a list. */
const COMMAS = /[,，、]/;

const readDifficulties = (text: string): string[] =>
  /[|｜]/.test(text) ? readList(text) : text.split(COMMAS);

const writeDifficulties = (names: string[]): string =>
  writeList(
    names.length === 1 && COMMAS.test(names[0]) ? [...names, ''] : names,
  );

export const planGames = (input: PlanInput<GameDraft>): Plan<GameDraft> => {
  const bareNames: string[] = [];
  const plan = planRecords<GameDraft, GameDraft, never>(
    'games',
    {
      readers: [
        fromSchema(gameSchema, 'name'),
        footerCheck(input.games),
        fromSchema(gameSchema, 'color'),
        fromSchema(gameSchema, 'portalUrl'),
        fromSchema(gameSchema, 'extraPortals', text =>
          readList(text).map(readPortal),
        ),
        fromSchema(
          gameSchema,
          'difficultyNames',
          readDifficulties,
          'difficulties',
        ),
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
        if (!stored && isBare(row)) {
          bareNames.push(row.name);
        }
        return draft;
      },
    },
    input,
  );
  input.findings.name('bareGames', bareNames);
  return plan;
};

export const gameRows = (game: Game): ExportRow[] => [
  {
    name: game.name,
    color: game.color,
    portal_url: game.portalUrl,
    extra_portals: writeList(
      game.extraPortals.map(({label, url}) => `${label}=${url}`),
    ),
    difficulties: writeDifficulties(game.difficultyNames),
    rating_formula: game.ratingFormula,
    id: game.id,
    revision: game.revision,
  },
];
