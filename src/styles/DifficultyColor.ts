import type {Game} from '../../core/games/Game';
import {difficultyParts} from '../../core/songs/Difficulty';

const SKY = '#29B6F6';
const BLUE = '#4C8DFF';
const GREEN = '#2FB85A';
const YELLOW = '#E6C200';
const AMBER = '#F59E0B';
const ORANGE = '#FF7A33';
const RED = '#F0424E';
const PINK = '#F0509B';
const ORCHID = '#E07BF5';
const PURPLE = '#A259F7';
const TEAL = '#14B8A6';
const SILVER = '#9AA4B5';

// prettier-ignore
const BY_TIER: Record<string, string> = {
  BEGINNER: SKY, HEAVENLY: SKY,
  NORMAL: BLUE, EXCEED: BLUE, DUAL: BLUE,
  BASIC: GREEN, EASY: GREEN, GREEN, DOUBLE: GREEN, NABLA: GREEN,
  YELLOW, ULTIMATE: YELLOW, 'CO-OP': YELLOW,
  ADVANCED: AMBER, HYPER: AMBER, HARD: AMBER,
  GRAVITY: ORANGE, TEAM: ORANGE,
  EXPERT: RED, EXTREME: RED, EXHAUST: RED, ANOTHER: RED, DIFFICULT: RED, EX: RED, RED, SINGLE: RED,
  ULTIMA: PINK, UTAGE: PINK, ONI: PINK, VIVID: PINK,
  'RE:MASTER': ORCHID, INFINITE: ORCHID,
  MASTER: PURPLE, LEGGENDARIA: PURPLE, CHALLENGE: PURPLE, INFERNO: PURPLE, NOVICE: PURPLE, URA: PURPLE, WILD: PURPLE,
  "WORLD'S": TEAL, FULL: TEAL,
};

// Games that colour common names their own way, each known by a tier of its own.
const BY_FAMILY: Record<string, Record<string, string>> = {
  DIFFICULT: {BASIC: AMBER, EXPERT: GREEN},
  ONI: {EASY: ORANGE, NORMAL: GREEN, HARD: BLUE},
  EX: {EASY: BLUE, NORMAL: GREEN},
  WILD: {BEGINNER: GREEN, EASY: YELLOW, HARD: RED},
};

const tierOf = (difficulty: string): string =>
  difficultyParts(difficulty).tier.split(/[ +]/)[0];

/** The colour that a difficulty has on that game's cabinet, for `theme.trioOf`. */
export const difficultyColor = (difficulty: string, game?: Game): string => {
  const tier = tierOf(difficulty);
  const family = game?.difficultyNames.find(
    name => difficultyParts(name).tier in BY_FAMILY,
  );
  return (family && BY_FAMILY[tierOf(family)][tier]) || BY_TIER[tier] || SILVER;
};
