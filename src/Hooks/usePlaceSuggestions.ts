import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';
import type {Place} from '../../core/venues/Venue';
import {selectVenues} from '../../features/catalogue/CatalogueSelectors';
import {selectOnline} from '../../features/device/DeviceSlice';
import {usePlacesQuery} from '../../features/venues/PlacesApi';
import {useAppSelector} from '../../redux/hooks';
import useSavedPlaceSearch from './useSavedPlaceSearch';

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
  const online = useAppSelector(selectOnline);
  const anySaved = useAppSelector(state => selectVenues(state).length > 0);
  const letDown = !answered && (Boolean(error) || overdue || !online);
  // Once it has been needed it stays, so that no later letter waits again.
  const searchSaved = useSavedPlaceSearch(query !== '' && letDown && anySaved);
  const saved = useMemo(
    () => (answered ? undefined : searchSaved?.(query)),
    [answered, searchSaved, query],
  );

  return {
    places: saved ?? data,
    current: answered || saved !== undefined,
    error: answered || anySaved ? undefined : error,
    retry: refetch,
  };
};

export default usePlaceSuggestions;
