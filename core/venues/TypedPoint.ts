import {readDecimal} from '../text/TypedNumber';
import type {Point} from './Venue';

const LONGEST = 80;
// Tried in turn, since a comma may be a decimal mark and a space may be padding.
const SEPARATORS = [/ ?; ?/, / ?, /, /,/, / (?![NSEW])/];
const ANGLE =
  /^([^°NSEW]+)(?:° ?(?:(\d+)['′] ?)?(?:([\d.]+)["′]+)?)? ?([NSEW])?$/;

interface Angle {
  degrees: number;
  side?: string;
}

const readAngle = (text: string): Angle | null => {
  const [, whole = '', minutes = 0, seconds = 0, side] = ANGLE.exec(text) ?? [];
  const size =
    Math.abs(readDecimal(whole) ?? NaN) + +minutes / 60 + +seconds / 3600;
  const negative = /^[-−–]|[SW]$/.test(text);
  return size <= 180 ? {degrees: negative ? -size : size, side} : null;
};

const isLongitude = ({degrees, side}: Angle): boolean =>
  side === 'E' || side === 'W' || Math.abs(degrees) > 90;

/**
 * Both coordinates, as map apps copy them: `35.69, 139.77`, `35,69 139,77` or
 * `35°41'55"N 139°46'16"E`. Latitude is first, unless it cannot be.
 */
export const readPoint = (typed: string): Point | null => {
  if (typed.length > LONGEST || readDecimal(typed) !== null) {
    return null;
  }
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  for (const separator of SEPARATORS) {
    const [first, second, ...rest] = text.split(separator).map(readAngle);
    if (first && second && !rest.length) {
      const [lat, lon] = isLongitude(first) ? [second, first] : [first, second];
      return isLongitude(lat) ? null : {lat: lat.degrees, lon: lon.degrees};
    }
  }
  return null;
};
