import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {findByName} from '../../../../core/text/FindByName';
import {selectGames} from '../../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import ListCard from '../../../UIElements/ListCard';
import {KIND_ICONS} from '../RecordKinds';
import RecordList, {type SearchedProps} from './RecordList';

const GameRecords = (props: SearchedProps) => {
  const theme = useTheme();
  const {navigate} = useNavigation();
  const games = useAppSelector(selectGames);
  return (
    <RecordList
      {...props}
      items={findByName(games, props.query)}
      renderCard={game => (
        <ListCard
          icon={KIND_ICONS.games}
          tone={theme.trioOf(game.color)}
          title={game.name}
          meta={game.difficultyNames.join(' · ')}
          onPress={() => navigate('GameEditor', {gameId: game.id})}
        />
      )}
    />
  );
};

export default memo(GameRecords);
