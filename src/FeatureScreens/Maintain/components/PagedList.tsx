import {useMemo} from 'react';
import type {Page} from '../../../../core/api/Envelope';
import CardList, {type CardListProps} from '../../../UIElements/CardList';
import FailureView from '../../../UIElements/FailureView';
import Skeleton from '../../../UIElements/Skeleton';

interface PagedListProps<Item> extends Pick<
  CardListProps<Item>,
  'keyOf' | 'renderCard' | 'header' | 'whenEmpty'
> {
  /** The result of an infinite query. */
  source: {
    currentData?: {pages: Page<Item>[]};
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
}

/** A CardList that fetches its next page as the end comes near. */
const PagedList = <Item,>({
  source,
  whenEmpty,
  ...rest
}: PagedListProps<Item>) => {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    source;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );

  const renderWait = (rows: number, retry: () => unknown) =>
    error && !isFetching ? (
      <FailureView error={error} onRetry={retry} />
    ) : (
      <Skeleton rows={rows} />
    );

  return (
    <CardList
      {...rest}
      items={items}
      whenEmpty={currentData && !error ? whenEmpty : renderWait(3, refetch)}
      footer={hasNextPage ? renderWait(1, fetchNextPage) : undefined}
      onRefresh={refetch}
      onEndReached={hasNextPage ? fetchNextPage : undefined}
    />
  );
};

export default PagedList;
