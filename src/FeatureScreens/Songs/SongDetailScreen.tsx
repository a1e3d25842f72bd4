import {useTranslation} from 'react-i18next';
import {selectSong} from '../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../redux/hooks';
import useFeed from '../../Hooks/useFeed';
import type {ScreenProps} from '../../Navigators/Routes';
import MissingRecordView from '../../UIElements/MissingRecordView';
import SongView from './components/SongView';

const SongDetailScreen = ({route, navigation}: ScreenProps<'SongDetail'>) => {
  const {t} = useTranslation();
  useFeed('songs');
  const song = useAppSelector(state => selectSong(state, route.params.songId));

  return song ? (
    <SongView song={song} />
  ) : (
    <MissingRecordView
      kind="songs"
      heading={t('songs.song')}
      icon="music-note-off-outline"
      title={t('songs.goneTitle')}
      line={t('songs.goneLine')}
      action={{
        label: t('songs.browse'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Songs'}),
      }}
    />
  );
};

export default SongDetailScreen;
