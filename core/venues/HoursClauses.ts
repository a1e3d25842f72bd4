import {spanOf, type HourCycle, type Span} from './HoursSpan';
import type {TimeToken, Token} from './HoursTokens';
import {DAY_MINUTES, WEEKDAYS, type Weekday} from './Venue';

export interface Clause {
  /** Empty where the clause is only about holidays. */
  days: readonly Weekday[];
  /** Empty where it says "closed". */
  spans: Span[];
}

// Each token is one letter, so that the grammar can be written as patterns.
const LETTERS: Record<Token['type'], string> = {
  day: 'd',
  weekdays: 'g',
  weekend: 'g',
  holiday: 'h',
  time: 't',
  allDay: 'a',
  closed: 'x',
  to: '-',
  and: '&',
  comma: ',',
  everyDay: '',
  filler: '',
};
const DAYS = '(?:d-d|[dgh])(?:[,&]*(?:d-d|[dgh]))*';
const TIMES = '(?:t-t(?:[,&]*t-t)*|a|x)';
const LONE_TIMES = '(?:t-t|a|x)';
const PHRASE = new RegExp(`(${DAYS})|${TIMES}`, 'g');
// `10-22, Sat 9-24, closed Sun`
const DAYS_FIRST = new RegExp(
  `^,*(?:(?!x)${TIMES})?(?:,*${DAYS}[,-]*${TIMES})*(,*x${DAYS})?,*$`,
);
// `10-22 Mon-Fri, 9-24 Sat`
const TIMES_FIRST = new RegExp(`^(?:,*${TIMES},*${DAYS})+,*$`);
// `10-22 Mon-Fri, Sat 9-24`: the first days could belong to either side.
const TORN = new RegExp(
  `^[^dgh]*${LONE_TIMES}(?:[dgh][dgh&-]*,+[dgh]|,*(?:d-d|g),*[dg])`,
);

const daysOf = (tokens: Token[]): Weekday[] =>
  tokens.flatMap((token, index): Weekday[] => {
    if (token.type !== 'day') {
      const groups = {weekdays: [1, 2, 3, 4, 5], weekend: [6, 0]} as const;
      return token.type === 'weekdays' || token.type === 'weekend'
        ? [...groups[token.type]]
        : [];
    }
    const last = tokens[index + 2];
    const length =
      tokens[index + 1]?.type === 'to' && last.type === 'day'
        ? ((last.day - token.day + 7) % 7 || 6) + 1
        : 1;
    return Array.from({length}, (_, step) => WEEKDAYS[(token.day + step) % 7]);
  });

const spansOf = (tokens: Token[], cycle: HourCycle): Span[] | null => {
  const spans: Span[] =
    tokens[0].type === 'allDay' ? [{open: 0, close: DAY_MINUTES}] : [];
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'to') {
      const span = spanOf(
        tokens[index - 1] as TimeToken,
        tokens[index + 1] as TimeToken,
        cycle,
      );
      // Unless joined by "and", overlapping ranges are for different things.
      const joined = tokens[index - 2]?.type === 'and';
      if (!span || (!joined && spans.some(({close}) => close > span.open))) {
        return null;
      }
      spans.push(span);
    }
  }
  return spans;
};

/** Pairs days with their times, or gives null if that takes a guess. */
export const readClauses = (
  all: Token[],
  cycle: HourCycle,
): Clause[] | null => {
  const tokens = all.filter(({type}) => LETTERS[type]);
  const shape = tokens.map(({type}) => LETTERS[type]).join('');
  const timesFirst = TIMES_FIRST.test(shape);
  if (!timesFirst && (!DAYS_FIRST.test(shape) || TORN.test(shape))) {
    return null;
  }
  const dayLists: (readonly Weekday[])[] = [];
  const spanLists: Span[][] = [];
  for (const {0: phrase, 1: days, index} of shape.matchAll(PHRASE)) {
    const words = tokens.slice(index, index + phrase.length);
    const spans = days ? null : spansOf(words, cycle);
    if (days) {
      dayLists.push(daysOf(words));
    } else if (spans) {
      spanLists.push(spans);
    } else {
      return null;
    }
  }
  if (spanLists.length > dayLists.length) {
    dayLists.unshift(WEEKDAYS);
  }
  return spanLists.map((spans, index) => ({days: dayLists[index], spans}));
};
