import {dayOf} from '../../core/songs/SongFilter';
import useNow from './useNow';

// Every time zone's midnight falls on a quarter of an hour.
const QUARTER_HOUR_MS = 900_000;

/** `YYYY-MM-DD` on the device's calendar. */
const useToday = (): string => dayOf(useNow(QUARTER_HOUR_MS));

export default useToday;
