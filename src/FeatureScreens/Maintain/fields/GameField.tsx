import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectGames} from '../../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import Button from '../../../UIElements/Button';
import FieldFrame from '../../../UIElements/FieldFrame';
import {FaultSpot} from '../editor/FaultScroll';
import PickerField from './PickerField';

interface GameFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (gameId: string) => void;
}

/** Picks a game, or leads to adding the first. */
const GameField = ({value, error, onChangeText}: GameFieldProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const games = useAppSelector(selectGames);
  const frame = {label: t('maintain.fields.gameId'), error};

  return games.length ? (
    <PickerField
      {...frame}
      options={games.map(({id, name, color}) => ({
        value: id,
        label: name,
        dot: color,
      }))}
      value={value}
      onChange={onChangeText}
    />
  ) : (
    <FaultSpot faulty={!!error}>
      <FieldFrame {...frame}>
        <Button
          small
          look="soft"
          icon="plus"
          label={t('maintain.add.games')}
          onPress={() => navigation.navigate('GameEditor', {})}
        />
      </FieldFrame>
    </FaultSpot>
  );
};

export default GameField;
