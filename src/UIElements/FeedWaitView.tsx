import type {ReactElement} from 'react';
import type {FeedKind} from '../../core/catalogue/Feed';
import {syncOpenFeeds} from '../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../redux/hooks';
import useFeed from '../Hooks/useFeed';
import FailureView from './FailureView';
import Skeleton from './Skeleton';

interface FeedWaitViewProps {
  kind: FeedKind;
  children: ReactElement;
}

/** Holds back "there is none" until the feed has been heard from. */
const FeedWaitView = ({kind, children}: FeedWaitViewProps) => {
  const dispatch = useAppDispatch();
  const {phase, error} = useFeed(kind);
  if (phase !== 'settled') {
    return <Skeleton />;
  }
  return error ? (
    <FailureView error={error} onRetry={() => dispatch(syncOpenFeeds())} />
  ) : (
    children
  );
};

export default FeedWaitView;
