import {distance} from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';
import type {Matches, Term, TermIndex} from './TermIndex';

const LETTERS_PER_SLIP = 5;

/**
 * Where the needle ends if the text has it at `start` but for one letter that
 * is swapped with the next, wrong, missing or extra. Otherwise -1.
 */
const endWithTypo = (needle: string, text: string, start: number): number => {
  let same = 0;
  while (same < needle.length && needle[same] === text[start + same]) {
    same++;
  }
  const at = start + same;
  const end = start + needle.length;
  const rest = needle.slice(same + 1);
  if (needle[same] === text[at + 1]) {
    if (text.startsWith(rest, at + 2)) {
      return end + 1;
    }
    if (rest[0] === text[at] && text.startsWith(rest.slice(1), at + 2)) {
      return end;
    }
  }
  if (text.startsWith(rest, at + 1)) {
    return end;
  }
  return text.startsWith(rest, at) ? end - 1 : -1;
};

/** The terms that hold the needle but for one typo. A term may come twice. */
export const findWithTypo = <Owner>(
  index: TermIndex<Owner>,
  needle: string,
): Matches<Owner> => {
  const half = Math.floor(needle.length / 2);
  const [head, tail] = [needle.slice(0, half), needle.slice(half)];
  // A typo spares one half of the needle, unless it swaps the middle letters.
  const matches = index.find(
    head.slice(0, -1) + tail[0] + head.slice(-1) + tail.slice(1),
  );

  const findAround = (piece: string, offsets: number[]): void => {
    for (const term of index.candidates(piece)) {
      const {text} = term;
      let at = text.indexOf(piece);
      for (; at >= 0; at = text.indexOf(piece, at + 1)) {
        for (const offset of offsets) {
          const start = at - offset;
          const end = start < 0 ? -1 : endWithTypo(needle, text, start);
          if (end >= 0) {
            const fromStart = end < text.length ? 'prefix' : 'exact';
            matches[start ? 'inside' : fromStart].push(term);
          }
        }
      }
    }
  };
  findAround(head, [0]);
  findAround(tail, [half - 1, half, half + 1]);
  return matches;
};

/** The terms whose whole or start is the needle but for a few letters, closest first. */
export const findAlike = <Owner>(
  index: TermIndex<Owner>,
  needle: string,
  extent: 'whole' | 'start',
): Term<Owner>[] => {
  const allowed = Math.floor(needle.length / LETTERS_PER_SLIP);
  if (allowed < 2) {
    return [];
  }
  const longest = needle.length + allowed;
  const third = Math.ceil(needle.length / 3);
  const candidates = [0, third, 2 * third].flatMap(start => {
    const piece = needle.slice(start, start + third);
    return index
      .candidates(piece)
      .filter(
        ({text}) =>
          text.length >= needle.length - allowed &&
          (text.length <= longest || extent === 'start') &&
          text.lastIndexOf(piece, start + allowed) >= 0,
      );
  });
  const alike = Array.from(new Set(candidates), term => ({
    term,
    slips: distance(
      needle,
      term.text.length > longest
        ? term.text.slice(0, needle.length)
        : term.text,
    ),
  })).filter(({slips}) => slips <= allowed);
  return sortBy(alike, 'slips').map(({term}) => term);
};

/** The terms that hold as much of the needle's start as any does. */
export const findLongestStart = <Owner>(
  index: TermIndex<Owner>,
  needle: string,
  shortest: number,
): Partial<Matches<Owner>> => {
  let longest: Partial<Matches<Owner>> = {};
  for (let length = shortest; length < needle.length; length++) {
    const {exact, prefix, inside} = index.find(needle.slice(0, length));
    if (exact.length + prefix.length + inside.length === 0) {
      break;
    }
    longest = {prefix: exact.concat(prefix), inside};
  }
  return longest;
};
