import difference from 'lodash/difference';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectDifficulties,
  selectGamesInView,
} from '../../../features/songs/SongSelectors';
import {useAppSelector} from '../../../redux/hooks';
import {difficultyColor} from '../../styles/DifficultyColor';
import OptionSheet from '../OptionSheet';

interface DifficultySheetProps {
  chosen: string[];
  onChange: (chosen: string[]) => void;
  onClose: () => void;
}

const DifficultySheet = (props: DifficultySheetProps) => {
  const {t} = useTranslation();
  const games = useAppSelector(selectGamesInView);
  const names = useAppSelector(selectDifficulties);
  // Chosen for other games, and listed so that they can be let go.
  const [strays] = useState(() => difference(props.chosen, names));

  return (
    <OptionSheet
      multiple
      title={t('songs.difficulty')}
      options={[...strays, ...names].map(name => ({
        value: name,
        label: name,
        dot: difficultyColor(name, games.length === 1 ? games[0] : undefined),
      }))}
      {...props}
    />
  );
};

export default DifficultySheet;
