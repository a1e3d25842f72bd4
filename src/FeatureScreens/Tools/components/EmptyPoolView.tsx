import {useTranslation} from 'react-i18next';
import {songFilterCleared} from '../../../../features/songs/SongFilterSlice';
import {selectHasSongs} from '../../../../features/songs/SongSelectors';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import EmptyState from '../../../UIElements/EmptyState';
import NoSongsView from '../../../UIElements/songs/NoSongsView';

const EmptyPoolView = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectHasSongs) ? (
    <EmptyState
      icon="dice-multiple-outline"
      title={t('tools.picker.emptyTitle')}
      line={t('tools.picker.emptyLine')}
      action={{
        label: t('common.clearFilters'),
        icon: 'filter-remove-outline',
        onPress: () => dispatch(songFilterCleared()),
      }}
    />
  ) : (
    <NoSongsView indexing={false} filtering={false} />
  );
};

export default EmptyPoolView;
