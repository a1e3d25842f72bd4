import {useCallback, useMemo, useState} from 'react';
import {deviceClock, isOpenOn} from '../../../core/venues/OpeningHours';
import type {Venue} from '../../../core/venues/Venue';
import {gamesChosen} from '../../../features/venues/VenueFilterSlice';
import {selectChosenGameIds} from '../../../features/venues/VenueSelectors';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';

/** Unlike the games, these are forgotten at a restart. */
interface Narrowing {
  openNow: boolean;
  region: string | null;
}

export interface VenueFilter extends Narrowing {
  gameIds: readonly string[];
  /** The narrowing as a test, when there is any. */
  keep: ((venue: Venue) => boolean) | undefined;
  chooseGames: (gameIds: string[]) => void;
  narrow: (change: Partial<Narrowing>) => void;
  clear: () => void;
}

const NONE: Narrowing = {openNow: false, region: null};

/** What the markers and the list both show. */
const useVenueFilter = (now: Date): VenueFilter => {
  const dispatch = useAppDispatch();
  const gameIds = useAppSelector(selectChosenGameIds);
  const [{openNow, region}, setNarrowing] = useState(NONE);
  const openAt = openNow ? now : null;

  const keep = useMemo(() => {
    const clock = openAt && deviceClock(openAt);
    return clock || region
      ? (venue: Venue) =>
          (!region || venue.region === region) &&
          (!clock || isOpenOn(venue.hours, clock))
      : undefined;
  }, [openAt, region]);

  const chooseGames = useCallback(
    (chosen: string[]) => dispatch(gamesChosen(chosen)),
    [dispatch],
  );

  return {
    gameIds,
    openNow,
    region,
    keep,
    chooseGames,
    narrow: change => setNarrowing(before => ({...before, ...change})),
    clear: () => {
      setNarrowing(NONE);
      chooseGames([]);
    },
  };
};

export default useVenueFilter;
