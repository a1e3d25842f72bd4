import unionBy from 'lodash/unionBy';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectGenres} from '../../../features/songs/SongSelectors';
import {useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import OptionSheet from '../OptionSheet';

interface GenreSheetProps {
  chosen: string[];
  onChange: (chosen: string[]) => void;
  onClose: () => void;
}

const GenreSheet = (props: GenreSheetProps) => {
  const {t} = useTranslation();
  const {number} = useFormats();
  const genres = useAppSelector(selectGenres);
  // These lead, or they would be lost among thousands, or gone with their game.
  const [chosenBefore] = useState(props.chosen);

  const options = useMemo(() => {
    const leading = chosenBefore.map(
      genre => genres.find(other => other.genre === genre) ?? {genre, count: 0},
    );
    return unionBy(leading, genres, 'genre').map(({genre, count}) => ({
      value: genre,
      label: genre,
      aside: number(count),
    }));
  }, [chosenBefore, genres, number]);

  return (
    <OptionSheet
      multiple
      title={t('songs.genre')}
      options={options}
      {...props}
    />
  );
};

export default GenreSheet;
