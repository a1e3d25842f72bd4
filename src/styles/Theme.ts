import memoize from 'lodash/memoize';
import type {TextStyle} from 'react-native';
import {blend, readableOn, withAlpha} from './Color';

/** A colour in its three uses, with the solid that they come from. */
export interface Trio {
  solid: string;
  text: string;
  fill: string;
  /** The fill as it looks on a card. Over the light page, the fill itself goes grey. */
  opaqueFill: string;
  border: string;
}

export type ToneName = 'accent' | 'danger' | 'success' | 'warning' | 'neutral';
/** A state colour by name, or any colour through `theme.trioOf`. */
export type Tone = ToneName | Trio;

export interface Theme extends Record<ToneName, Trio> {
  dark: boolean;
  page: string;
  inset: string;
  card: string;
  raised: string;
  /** An inset tile that lies straight on the page. */
  tile: string;
  sheet: string;
  text: string;
  text2: string;
  text3: string;
  border: string;
  softBorder: string;
  separator: string;
  onAccent: string;
  scrim: string;
  shadow: string;
  white: string;
  /** A readable trio for a game's or a difficulty's colour. */
  trioOf(color: string): Trio;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const DARK_CARD = '#1A1D23';

const trioOn =
  (card: string) =>
  (solid: string, text: string, fill: number, border: number): Trio => ({
    solid,
    text,
    fill: withAlpha(solid, fill),
    opaqueFill: blend(solid, card, fill),
    border: withAlpha(solid, border),
  });

const darkTrio = trioOn(DARK_CARD);
const lightTrio = trioOn(WHITE);

/** `ground` is the theme's surface on which tinted text is hardest to read. */
const trioMaker = (
  trio: ReturnType<typeof trioOn>,
  ground: string,
  fill: number,
  border: number,
): Theme['trioOf'] =>
  memoize((color: string) => {
    const bare = readableOn(color, ground);
    const text = readableOn(bare, blend(color, ground, fill));
    return trio(color, text, fill, border);
  });

export const DARK_THEME: Theme = {
  dark: true,
  page: '#0B0E14',
  inset: '#13161E',
  card: DARK_CARD,
  raised: '#21252E',
  tile: '#13161E',
  sheet: '#0B0E14',
  text: '#F0F2F5',
  text2: '#9CA3AF',
  text3: '#8A92A1',
  border: withAlpha(WHITE, 0.12),
  softBorder: withAlpha(WHITE, 0.07),
  separator: withAlpha(WHITE, 0.05),
  accent: darkTrio('#4F7EE8', '#7BA1F2', 0.15, 0.28),
  danger: darkTrio('#C96040', '#E58A6B', 0.12, 0.24),
  success: darkTrio('#4CAF50', '#4CAF50', 0.12, 0.18),
  warning: darkTrio('#F59E0B', '#F59E0B', 0.12, 0.24),
  neutral: darkTrio('#9CA3AF', '#9CA3AF', 0.08, 0.2),
  onAccent: '#0B0E14',
  scrim: withAlpha(BLACK, 0.64),
  shadow: withAlpha(BLACK, 0.4),
  white: WHITE,
  trioOf: trioMaker(darkTrio, '#21252E', 0.15, 0.32),
};

export const LIGHT_THEME: Theme = {
  dark: false,
  page: '#EDEEF2',
  inset: '#F4F5F8',
  card: WHITE,
  raised: '#F8F9FB',
  tile: WHITE,
  sheet: WHITE,
  text: '#111827',
  text2: '#4B5563',
  text3: '#636A78',
  border: withAlpha(BLACK, 0.11),
  softBorder: withAlpha(BLACK, 0.06),
  separator: withAlpha(BLACK, 0.05),
  accent: lightTrio('#2F5FCC', '#2A56BA', 0.08, 0.18),
  danger: lightTrio('#A84020', '#A84020', 0.07, 0.18),
  success: lightTrio('#2E7D32', '#256B2A', 0.08, 0.15),
  warning: lightTrio('#F59E0B', '#8A5300', 0.12, 0.32),
  neutral: lightTrio('#4B5563', '#4B5563', 0.06, 0.16),
  onAccent: WHITE,
  scrim: withAlpha(BLACK, 0.4),
  shadow: withAlpha(BLACK, 0.1),
  white: WHITE,
  trioOf: trioMaker(lightTrio, '#EDEEF2', 0.1, 0.28),
};

export const toTrio = (theme: Theme, tone: Tone): Trio =>
  typeof tone === 'string' ? theme[tone] : tone;

export const FONT = 'Inter';

export const TYPE = {
  tabTitle: {
    fontSize: 34,
    lineHeight: 42,
    fontWeight: '900',
    letterSpacing: -0.5,
  },
  pageTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.3,
  },
  sheetTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '900',
    letterSpacing: -0.3,
  },
  barTitle: {fontSize: 18, lineHeight: 24, fontWeight: '800'},
  cardTitle: {fontSize: 16, lineHeight: 21, fontWeight: '800'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  chip: {fontSize: 14, lineHeight: 19, fontWeight: '700'},
  meta: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '800'},
  eyebrow: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  rowFigure: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '900',
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
  },
  heroFigure: {
    fontSize: 56,
    lineHeight: 66,
    fontWeight: '800',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export const SPACE = {
  gutter: 20,
  card: 16,
  between: 12,
  section: 24,
  touch: 44,
} as const;

export const RADIUS = {
  tag: 8,
  tile: 12,
  row: 14,
  card: 16,
  chip: 20,
  sheet: 24,
} as const;
