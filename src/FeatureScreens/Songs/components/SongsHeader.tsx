import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SONG_SORTS, type SongSort} from '../../../../core/songs/SongOrder';
import {songSortChosen} from '../../../../features/songs/SongFilterSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import type {IconName} from '../../../UIElements/Icon';
import OptionSheet from '../../../UIElements/OptionSheet';
import RoundButton from '../../../UIElements/RoundButton';
import TabHeader from '../../../UIElements/TabHeader';

const SORT_ICONS: Record<SongSort, IconName> = {
  newest: 'sort-clock-ascending-outline',
  title: 'sort-alphabetical-ascending',
  level: 'sort-numeric-descending',
};

interface SongsHeaderProps {
  /** Leaves only the room for the status bar. */
  hidden: boolean;
  count: number | undefined;
  /** A search has its own order, the best match first. */
  sortable: boolean;
}

const SongsHeader = ({hidden, count, sortable}: SongsHeaderProps) => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => state.songFilter.sort);
  const [sorting, setSorting] = useState(false);

  return hidden ? (
    <View style={{height: top + 8}} />
  ) : (
    <TabHeader
      title={t('tabs.Songs')}
      eyebrow={
        count === undefined ? t('songs.catalogue') : t('songs.count', {count})
      }>
      {sortable && (
        <RoundButton
          large
          icon={SORT_ICONS[sort]}
          label={t('songs.sort')}
          onPress={() => setSorting(true)}
        />
      )}
      {sorting && (
        <OptionSheet
          title={t('songs.sort')}
          options={SONG_SORTS.map(value => ({
            value,
            label: t(`songs.sorts.${value}`),
          }))}
          chosen={[sort]}
          onChange={([chosen]) => dispatch(songSortChosen(chosen))}
          onClose={() => setSorting(false)}
        />
      )}
    </TabHeader>
  );
};

export default memo(SongsHeader);
