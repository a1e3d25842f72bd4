import {distance} from 'fastest-levenshtein';
import minBy from 'lodash/minBy';
import {fold} from '../text/Fold';
import {distanceKm} from './Geography';
import type {Point, Venue} from './Venue';

const NEXT_DOOR_KM = 0.15;
// Wide enough for a point that was taken from a Chinese map unconverted.
const SAME_NAME_KM = 1;
const MOST_UNLIKE = 0.25;

interface Candidate extends Point, Pick<Venue, 'name' | 'aliases'> {
  id?: string;
}

/** Each name folded as it stands, and with its words in order. */
const formsOf = ({name, aliases}: Candidate): string[] =>
  [name, ...aliases]
    .map(text => text.split(/\s+/).map(word => fold(word)))
    .flatMap(words => [words.join(''), words.sort().join('')])
    .filter(Boolean);

const alike = (one: string, other: string): boolean =>
  (other.length > 1 && one.includes(other)) ||
  (one.length > 1 && other.includes(one)) ||
  distance(one, other) <= Math.max(one.length, other.length) * MOST_UNLIKE;

/** The nearest other venue that is probably the same place. */
export const findNearDuplicate = (
  venues: readonly Venue[],
  candidate: Candidate,
): {venue: Venue; km: number} | undefined => {
  const forms = formsOf(candidate);
  const suspects = venues
    .map(venue => ({venue, km: distanceKm(candidate, venue)}))
    .filter(
      ({venue, km}) =>
        km <= SAME_NAME_KM &&
        venue.id !== candidate.id &&
        formsOf(venue).some(other =>
          km <= NEXT_DOOR_KM
            ? forms.some(form => alike(form, other))
            : forms.includes(other),
        ),
    );
  return minBy(suspects, 'km');
};
