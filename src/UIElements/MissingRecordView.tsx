import {useEffect, useState} from 'react';
import type {FeedKind} from '../../core/catalogue/Feed';
import {syncFeed} from '../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../redux/hooks';
import EmptyState, {type EmptyStateProps} from './EmptyState';
import FeedWaitView from './FeedWaitView';
import Page from './Page';
import PageScroll from './PageScroll';
import PushedHeader from './PushedHeader';
import Skeleton from './Skeleton';

interface MissingRecordViewProps extends EmptyStateProps {
  kind: FeedKind;
  heading?: string;
}

/** A link may name a record newer than the saved ones, so this syncs before it says "gone". */
const MissingRecordView = ({
  kind,
  heading,
  ...gone
}: MissingRecordViewProps) => {
  const dispatch = useAppDispatch();
  const [checked, setChecked] = useState(false);

  useEffect(() => {
    dispatch(syncFeed(kind)).then(() => setChecked(true));
  }, [dispatch, kind]);

  return (
    <Page>
      <PushedHeader title={heading} />
      <PageScroll>
        {checked ? (
          <FeedWaitView kind={kind}>
            <EmptyState {...gone} />
          </FeedWaitView>
        ) : (
          <Skeleton />
        )}
      </PageScroll>
    </Page>
  );
};

export default MissingRecordView;
