import {useEffect} from 'react';
import type {FeedKind} from '../../core/catalogue/Feed';
import {openFeed} from '../../features/catalogue/CatalogueThunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/store';

/** A feed's records and sync state. Opens the feed if nothing has yet. */
const useFeed = <Kind extends FeedKind>(
  kind: Kind,
): RootState['catalogue'][Kind] => {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(openFeed(kind)), [dispatch, kind]);
  return useAppSelector(state => state.catalogue[kind]);
};

export default useFeed;
