import {useEffect} from 'react';
import type {FeedKind} from '../../core/catalogue/Feed';
import {syncFeed} from '../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../redux/hooks';

/** Syncs a feed as the screen opens, since other maintainers edit it too. */
const useFreshFeed = (kind: FeedKind): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(syncFeed(kind));
  }, [dispatch, kind]);
};

export default useFreshFeed;
