import type {Game} from '../../core/games/Game';
import type {FormulaId} from '../../core/rating/Formulas';

const KONAMI = 'https://p.eagate.573.jp/game';

type Row = [
  name: string,
  color: string,
  difficulties: string,
  formula: FormulaId | null,
  portal: string | null,
  japanesePortal?: string,
];

// The titles and sites are real; the colours are our own choice.
// prettier-ignore
const ROWS = {
  maimai: ['maimai DX', '#E4007F', 'BASIC|ADVANCED|EXPERT|MASTER|Re:MASTER', 'maimai-dx', 'https://maimaidx-eng.com/maimai-mobile/', 'https://maimaidx.jp/maimai-mobile/'],
  chunithm: ['CHUNITHM', '#F7A400', 'BASIC|ADVANCED|EXPERT|MASTER|ULTIMA', 'chunithm', 'https://chunithm-net-eng.com/', 'https://new.chunithm-net.com/'],
  ongeki: ['O.N.G.E.K.I.', '#9B59B6', 'BASIC|ADVANCED|EXPERT|MASTER|LUNATIC', 'ongeki-refresh', 'https://ongeki-net.com/ongeki-mobile/'],
  sdvx: ['SOUND VOLTEX', '#1E88E5', 'NOVICE|ADVANCED|EXHAUST|MAXIMUM', 'sdvx-nabla', `${KONAMI}/sdvx/`],
  iidx: ['beatmania IIDX', '#607D8B', 'SP NORMAL|SP HYPER|SP ANOTHER|SP LEGGENDARIA|DP NORMAL|DP HYPER|DP ANOTHER', null, `${KONAMI}/2dx/`],
  ddr: ['DanceDanceRevolution', '#F4511E', 'BEGINNER|BASIC|DIFFICULT|EXPERT|CHALLENGE', 'ddr-flare', `${KONAMI}/ddr/ddrworld/`],
  jubeat: ['jubeat', '#43A047', 'BASIC|ADVANCED|EXTREME', 'jubeat', `${KONAMI}/jubeat/beyond/`],
  popn: ["pop'n music", '#F06292', 'EASY|NORMAL|HYPER|EX', 'popn-classic', `${KONAMI}/popn/`],
  gitadora: ['GITADORA', '#8D6E63', 'BASIC|ADVANCED|EXTREME|MASTER', 'gitadora', `${KONAMI}/gfdm/`],
  taiko: ['Taiko no Tatsujin', '#D32F2F', 'EASY|NORMAL|HARD|ONI|URA', null, 'https://donderhiroba.jp/'],
  piu: ['Pump It Up', '#5C6BC0', 'SINGLE|DOUBLE|CO-OP', 'piu-phoenix', 'https://www.piugame.com/'],
  wacca: ['WACCA', '#00ACC1', 'NORMAL|HARD|EXPERT|INFERNO', 'wacca', null],
} satisfies Record<string, Row>;

export type SampleGameId = keyof typeof ROWS;

export const SAMPLE_GAMES: Game[] = Object.entries<Row>(ROWS).map(
  ([id, [name, color, difficulties, ratingFormula, portalUrl, japanese]]) => ({
    id,
    revision: 1,
    name,
    color,
    portalUrl,
    extraPortals: japanese ? [{label: 'Japan', url: japanese}] : [],
    difficultyNames: difficulties.split('|'),
    ratingFormula,
  }),
);
