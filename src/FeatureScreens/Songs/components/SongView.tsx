import {StackActions, useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isFormulaId} from '../../../../core/rating/Formulas';
import {inGameOrder} from '../../../../core/songs/Difficulty';
import {inOtherGames} from '../../../../core/songs/SameSong';
import type {Chart, Song} from '../../../../core/songs/Song';
import {newTest} from '../../../../core/songs/SongFilter';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {selectIsMaintainer} from '../../../../features/session/SessionSlice';
import {gamesChosen} from '../../../../features/venues/VenueFilterSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useFormats from '../../../Hooks/useFormats';
import useToday from '../../../Hooks/useToday';
import {SPACE} from '../../../styles/Theme';
import {songTitle} from '../../../Translations/SongTitle';
import ActionBar from '../../../UIElements/ActionBar';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import DetailPage from '../../../UIElements/DetailPage';
import RoundButton from '../../../UIElements/RoundButton';
import Section from '../../../UIElements/Section';
import SongCard from '../../../UIElements/songs/SongCard';
import StatPair from '../../../UIElements/StatPair';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';
import ChartRow from './ChartRow';

interface SongViewProps {
  song: Song;
}

const SongView = ({song}: SongViewProps) => {
  const {t} = useTranslation();
  const {day, number} = useFormats();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const game = useAppSelector(selectGamesById).get(song.gameId);
  const maintainer = useAppSelector(selectIsMaintainer);
  // The other games lie below the charts, so they wait for the first frame.
  const search = useDeferredValue(
    useAppSelector(state => state.songLibrary.search),
    null,
  );
  const elsewhere = useMemo(
    () => (search ? inOtherGames(search.index, song) : []),
    [search, song],
  );
  const isNew = newTest(useToday())(song);
  const rated = isFormulaId(game?.ratingFormula);
  const {id: songId, bpm, bpmMin, addedAt} = song;

  const tempo = (max: number): string =>
    bpmMin === null || bpmMin === max
      ? number(max)
      : t('songs.bpmRange', {min: bpmMin, max});

  const handleRate = (chart: Chart): void =>
    navigation.navigate('RatingCalculator', {songId, chartId: chart.id});

  const handleOpen = (other: Song): void =>
    navigation.dispatch(StackActions.push('SongDetail', {songId: other.id}));

  const handleReport = (): void =>
    navigation.navigate('ReportForm', {category: 'song', targetId: songId});

  const handlePlayNearby = (): void => {
    dispatch(gamesChosen([song.gameId]));
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Map'}));
  };

  return (
    <DetailPage
      color={game?.color}
      icon="music-note"
      category={game?.name ?? t('songs.song')}
      title={songTitle(song, t)}
      byline={song.artist}
      actions={
        maintainer && (
          <RoundButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('SongEditor', {songId})}
          />
        )
      }
      footer={
        <ActionBar>
          <Button
            icon="map-marker-radius"
            label={t('songs.playNearby')}
            onPress={handlePlayNearby}
          />
        </ActionBar>
      }>
      <View style={styles.facts}>
        {(isNew || !!song.genre) && (
          <TagRow>
            {isNew && (
              <Tag tone="accent" icon="creation" label={t('songs.new')} />
            )}
            {!!song.genre && <Tag icon="tag-outline" label={song.genre} />}
          </TagRow>
        )}
        <StatPair
          uneven
          left={{
            label: t('songs.bpm'),
            value: bpm === null ? t('common.unknown') : tempo(bpm),
          }}
          right={{
            label: t('songs.added'),
            value: addedAt ? day(addedAt) : t('common.unknown'),
          }}
        />
      </View>
      <Section
        title={t('songs.charts')}
        aside={rated ? t('songs.chartsHint') : undefined}>
        <Card flush>
          {inGameOrder(song.charts, game).map(chart => (
            <ChartRow
              key={chart.id}
              chart={chart}
              song={song}
              game={game}
              onPress={rated ? handleRate : undefined}
            />
          ))}
        </Card>
      </Section>
      {elsewhere.length > 0 && (
        <Section title={t('songs.otherGames')}>
          {elsewhere.map(other => (
            <SongCard key={other.id} song={other} onPress={handleOpen} />
          ))}
        </Section>
      )}
      <Button
        small
        look="plain"
        icon="flag-outline"
        label={t('common.reportError')}
        onPress={handleReport}
      />
    </DetailPage>
  );
};

const styles = StyleSheet.create({facts: {gap: SPACE.between}});

export default SongView;
