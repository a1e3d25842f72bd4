import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';
import type {Place} from '../../../core/venues/Venue';
import {usePlacesQuery} from '../../../features/venues/PlacesApi';
import {selectSavedPlaceSearch} from '../../../features/venues/VenueSelectors';
import {useAppSelector} from '../../../redux/hooks';

const TYPING_PAUSE_MS = 120;
const PATIENCE_MS = 1500;

interface Suggestions {
  /** Undefined until there is an answer. */
  places: Place[] | undefined;
  /** False while `places` still answers an earlier query. */
  current: boolean;
  /** Set when the call failed and no venues are saved either. */
  error: unknown;
  retry: () => void;
}

/** The text, once it has stood unchanged for that long. */
const useSettled = (text: string, delayMs: number): string => {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, delayMs]);
  return settled;
};

/** From the server, or from the saved venues when it fails or keeps the player waiting. */
const usePlaceSuggestions = (query: string): Suggestions => {
  const asked = useSettled(query, TYPING_PAUSE_MS);
  const overdue = useSettled(query, PATIENCE_MS) === query;
  const {data, currentData, error, refetch} = usePlacesQuery(
    asked || skipToken,
    {refetchOnMountOrArgChange: true},
  );
  const answered = asked === query && currentData !== undefined;
  const searchSaved = useAppSelector(state =>
    !answered &&
    (error || overdue || state.device.reach !== 'online') &&
    state.catalogue.venues.items.length > 0
      ? selectSavedPlaceSearch(state)
      : null,
  );
  const saved = useMemo(() => searchSaved?.(query), [searchSaved, query]);

  return {
    places: saved ?? data,
    current: answered || saved !== undefined,
    error: answered || saved ? undefined : error,
    retry: refetch,
  };
};

export default usePlaceSuggestions;
