import type {ReactElement} from 'react';
import {syncOpenFeeds} from '../../../../features/catalogue/CatalogueThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import CardList, {type CardListProps} from '../../../UIElements/CardList';

export interface SearchedProps {
  query: string;
  whenEmpty: ReactElement;
}

type RecordListProps<Item> = SearchedProps &
  Pick<CardListProps<Item>, 'items' | 'renderCard'>;

const idOf = ({id}: {id: string}): string => id;

const RecordList = <Item extends {id: string}>({
  query,
  ...rest
}: RecordListProps<Item>) => {
  const dispatch = useAppDispatch();
  return (
    <CardList
      {...rest}
      resetKey={query}
      keyOf={idOf}
      onRefresh={() => dispatch(syncOpenFeeds())}
    />
  );
};

export default RecordList;
