import {DAY_NAMES, type Weekday} from './Venue';

const DAY_KANJI = '日月火水木金土';

export interface TimeToken {
  type: 'time';
  /** From the day's start; past 24:00 for `26:00` and `翌2:00`. */
  minutes: number;
  /** Says which half of the day it is in, as `9pm` does. */
  hasHalf: boolean;
  /** Could lie in either half, as `9` and `9:30` could but `09:30` cannot. */
  needsHalf: boolean;
  /** Nothing but an hour's number. */
  bare: boolean;
}

export type Token =
  | TimeToken
  | {type: 'day'; day: Weekday}
  | {
      type:
        | 'weekdays'
        | 'weekend'
        | 'holiday'
        | 'everyDay'
        | 'allDay'
        | 'closed'
        | 'to'
        | 'and'
        | 'comma'
        | 'filler';
    };

const timeToken = (match: RegExpExecArray): TimeToken | null => {
  const [whole, night, before, hourText, colonMinutes, kanjiMinutes, after] =
    match;
  const hour = Number(hourText);
  const minute =
    kanjiMinutes === '半' ? 30 : Number(colonMinutes ?? kanjiMinutes ?? 0);
  const hasHalf = !!(before ?? after);
  if (minute > 59 || (hasHalf && hour > 12)) {
    return null;
  }
  // Japanese counts on through twelve, so 午前12時 is noon to some and midnight to others.
  if ((before && hour === 12) || (before === '夜' && hour < 5)) {
    return null;
  }
  const afternoon = /[p後夜]/.test(before ?? after ?? '');
  let hours = hasHalf ? (hour % 12) + (afternoon ? 12 : 0) : hour;
  if (night === '深夜' && hours <= 12) {
    hours += hour < 7 ? 24 : 12;
  } else if (night?.startsWith('翌') && hours < 24) {
    hours += 24;
  }
  return {
    type: 'time',
    minutes: hours * 60 + minute,
    hasHalf,
    needsHalf: !hasHalf && !night && hour <= 12 && hourText[0] !== '0',
    bare: whole === hourText,
  };
};

const namedTime = (minutes: number): TimeToken => ({
  type: 'time',
  minutes,
  hasHalf: true,
  needsHalf: false,
  bare: false,
});

const dayToken = (index: number): Token => ({
  type: 'day',
  day: index as Weekday,
});

type Word = [RegExp, Token | ((match: RegExpExecArray) => Token | null)];

// The first that matches wins, so 祝日 and 平日 come before 日.
const WORDS: Word[] = [
  [
    /24 ?[/x] ?7(?![\d:])|24 ?(hours?|hrs?|h)\b|all day|24時間(営業)?/y,
    {type: 'allDay'},
  ],
  // A date, not an hour before Monday or Sunday.
  [/\d\d?[月日]/y, () => null],
  [/(12 ?)?(noon|midday)|正午/y, namedTime(12 * 60)],
  [/(12 ?)?midnight/y, namedTime(0)],
  [
    /(翌[日朝]?|深夜)?(?:(午[前後]|[朝夜]|[ap]m) ?)?(\d\d?)(?:[:.](\d\d)(?::00)?|時(?:(\d\d?|半)分?)?)?(?!\d)(?: ?([ap])\.?m\b\.?)?/y,
    timeToken,
  ],
  // By itself, 休日 could also mean a closing day.
  [/土(?=・?休日)/y, {type: 'weekend'}],
  [
    /(?<=土・?)休日|[祝休]前日?|祝日前日?|祝祭日|[祝祭]日?|[春夏冬]休み|年末年始|((public|school|bank) )?holidays?( eves?)?|ph\b/y,
    {type: 'holiday'},
  ],
  [/平日|weekdays?/y, {type: 'weekdays'}],
  [/週末|weekends?/y, {type: 'weekend'}],
  [
    /毎日|全日|(年中)?無休|定休日[ :]*(なし|無し)|daily|every ?day|7 days( a week)?/y,
    {type: 'everyDay'},
  ],
  [/定休日?|休[業館]日?|休み|closed|off\b/y, {type: 'closed'}],
  [/営業(時間)?|まで|は|(open|from|on)\b|[ :.([<【]/y, {type: 'filler'}],
  [
    /([日月火水木金土])(曜日?)?/y,
    ([, day]) => dayToken(DAY_KANJI.indexOf(day)),
  ],
  [
    /(sun?|mon?|tu(es?)?|we(d|ds|dnes)?|th(u|ur|urs)?|fri?|sa(t|tur)?)(days?)?(?![a-z])/y,
    ([day]) =>
      dayToken(
        DAY_NAMES.findIndex(name =>
          day.startsWith(name.slice(0, 2).toLowerCase()),
        ),
      ),
  ],
  [/[-~〜‐–—―−ー→]|から|(to|till|until|through|thru)\b/y, {type: 'to'}],
  [/[&+・·]|及び|と|and\b/y, {type: 'and'}],
  [/[,、。/|\n)\]>】]/y, {type: 'comma'}],
];

/** The words of a line of opening hours, or null if any of it is not one. */
export const tokenize = (typed: string): Token[] | null => {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ');
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    let token: Token | null = null;
    for (const [pattern, meaning] of WORDS) {
      pattern.lastIndex = at;
      const match = pattern.exec(text);
      if (match) {
        token = typeof meaning === 'function' ? meaning(match) : meaning;
        at = pattern.lastIndex;
        break;
      }
    }
    if (!token) {
      return null;
    }
    tokens.push(token);
  }
  return tokens.filter(({type}) => type !== 'filler');
};
