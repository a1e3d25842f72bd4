import type {Game, Portal} from '../../../core/games/Game';
import {gameSchema, type GameInput} from '../../../core/games/GameSchema';
import {asText, type RecordForm} from './RecordForm';

export interface GameValues {
  name: string;
  color: string;
  difficultyNames: string[];
  ratingFormula: string;
  portalUrl: string;
  extraPortals: Portal[];
}

export const blankGame = (color: string): GameValues => ({
  name: '',
  color,
  difficultyNames: [],
  ratingFormula: '',
  portalUrl: '',
  extraPortals: [],
});

export const gameForm: RecordForm<Game, GameValues, GameInput> = {
  feed: 'games',
  path: '/games',
  schema: gameSchema,
  toValues: game => ({
    name: game.name,
    color: game.color,
    difficultyNames: game.difficultyNames,
    ratingFormula: asText(game.ratingFormula),
    portalUrl: asText(game.portalUrl),
    extraPortals: game.extraPortals,
  }),
};
