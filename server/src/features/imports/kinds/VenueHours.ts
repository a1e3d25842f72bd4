import {validate} from '../../../../../core/validation/Validate';
import {
  readHours,
  writeHours,
  type HoursReading,
} from '../../../../../core/venues/HoursText';
import {venueSchema} from '../../../../../core/venues/VenueSchema';
import type {VenueDraft} from '../../catalogue/Drafts';
import {fromCells, NOTHING, type CellReader} from '../plan/CellReaders';

export interface HoursFields {
  reading: HoursReading;
}

const noteSchema = venueSchema.pick(['hoursNote']);

const joinNotes = (kept: string | null, written?: string | null): string =>
  kept && !written?.includes(kept)
    ? `${kept}\n${written ?? ''}`.trim()
    : (written ?? '');

export const hoursCells = (): CellReader<HoursFields> =>
  fromCells(['hours', 'hours_note'], (text, note) => {
    if (!text) {
      return NOTHING;
    }
    const reading = readHours(text);
    const hoursNote = reading.note && joinNotes(reading.note, note);
    const checked = validate(noteSchema, {hoursNote});
    return checked.ok ? {ok: true, value: {reading}} : checked;
  });

/** The stored note without the old hours at its start, which new ones outdate. */
const noteBesideHours = (
  {hours, hoursNote}: VenueDraft,
  reading: HoursReading,
): string => {
  const lines = (hoursNote ?? '').split('\n');
  const old = writeHours(hours);
  // Where the hours were unknown, a first line with numbers stood for them.
  const outdated = old
    ? lines.findLastIndex(
        (_, last) =>
          writeHours(readHours(lines.slice(0, last + 1).join('\n')).hours) ===
          old,
      ) + 1
    : Number(!!reading.note && /\p{Nd}/u.test(lines[0]));
  return lines.slice(outdated).join('\n');
};

export const hoursAfter = (
  reading: HoursReading,
  note: string | null | undefined,
  stored: VenueDraft,
): Pick<VenueDraft, 'hours' | 'hoursNote'> => {
  const same = writeHours(reading.hours) === writeHours(stored.hours);
  const current = same && (stored.hoursNote ?? '').includes(reading.note ?? '');
  const kept = current ? stored.hoursNote : noteBesideHours(stored, reading);
  const hoursNote = joinNotes(reading.note, note ?? kept) || null;
  return {
    hours: same ? stored.hours : reading.hours,
    // Where both do not fit, what a maintainer wrote stays.
    hoursNote: !kept || validate(noteSchema, {hoursNote}).ok ? hoursNote : kept,
  };
};
