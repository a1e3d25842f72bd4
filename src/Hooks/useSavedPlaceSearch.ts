import {useEffect, useState} from 'react';
import type {PlaceSearch} from '../../core/venues/Places';
import {selectSavedPlaceSearch} from '../../features/venues/VenueSelectors';
import {useAppSelector} from '../../redux/hooks';

/**
 * A search of the saved venues; undefined until it has been wanted and built.
 * When the venues change, the old one serves until the new one is ready.
 */
const useSavedPlaceSearch = (wanted: boolean): PlaceSearch | undefined => {
  const [search, setSearch] = useState<PlaceSearch>();
  const building = useAppSelector(state =>
    wanted || search ? selectSavedPlaceSearch(state) : null,
  );

  useEffect(() => {
    let latest = true;
    building?.then(built => latest && setSearch(() => built));
    return () => {
      latest = false;
    };
  }, [building]);

  return search;
};

export default useSavedPlaceSearch;
