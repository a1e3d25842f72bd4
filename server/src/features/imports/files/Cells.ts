import {message, type Message} from '../../../../../core/messages/Message';
import type {Column} from './Columns';
import {DAY_MS, type Cell, type Grid} from './Grid';
import {isErrorValue, isWrittenDate} from './Spreadsheets';

const DATE_COLUMNS: Column[] = ['added_at', 'song_added_at'];
const POINT_COLUMNS: Column[] = ['lat', 'lon'];

const rawText = (cell: Cell | undefined): string => {
  if (typeof cell === 'string') {
    return cell;
  }
  return cell instanceof Date
    ? String(cell.toJSON()).slice(0, 10)
    : String(cell ?? '').toUpperCase();
};

export const textOf = (cell: Cell | undefined): string => rawText(cell).trim();

const numberIn = (value: number, column: Column, {dayZero}: Grid): Cell => {
  // A date in a format that the reader does not know, such as a Japanese era's.
  if (dayZero && DATE_COLUMNS.includes(column) && value > 2e4 && value < 8e4) {
    return new Date(dayZero + value * DAY_MS);
  }
  // A formula saves 13.700000000000001 where the sheet shows 13.7.
  return POINT_COLUMNS.includes(column) ? value : +value.toPrecision(15);
};

export const textIn = (
  cell: Cell | undefined,
  column: Column,
  grid: Grid,
): string =>
  textOf(typeof cell === 'number' ? numberIn(cell, column, grid) : cell) ||
  (column === 'title' ? rawText(cell) : '');

/** Why a cell no longer holds what was typed into it, if it does not. */
export const damageTo = (
  cell: Cell | undefined,
  column: Column,
): Message | undefined => {
  // A bpm like that is merely unreadable, which stops no row.
  if (!cell || column === 'bpm') {
    return undefined;
  }
  const text = rawText(cell);
  const rewritten =
    cell instanceof Date
      ? !DATE_COLUMNS.includes(column)
      : text === '#NAME?' || (column === 'level' && isWrittenDate(text));
  if (rewritten) {
    return message('imports.faults.rewritten');
  }
  return isErrorValue(text) ? message('imports.faults.errorValue') : undefined;
};
