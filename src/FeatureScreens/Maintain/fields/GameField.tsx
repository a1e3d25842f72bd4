import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectGames} from '../../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import type {FieldBinding} from '../../../Hooks/useSchemaForm';
import Button from '../../../UIElements/Button';
import FieldFrame from '../../../UIElements/FieldFrame';
import {gameOption} from '../../../UIElements/RecordOptions';
import {FaultSpot} from '../editor/FaultScroll';
import PickerField from './PickerField';

/** Picks a game, or leads to adding the first. */
const GameField = ({value, error, onChangeText}: FieldBinding) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const games = useAppSelector(selectGames);
  const frame = {label: t('maintain.fields.gameId'), error};

  return games.length ? (
    <PickerField
      {...frame}
      options={games.map(gameOption)}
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
