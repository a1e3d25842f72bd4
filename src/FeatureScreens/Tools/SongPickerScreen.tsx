import {StackActions, useNavigation} from '@react-navigation/native';
import sample from 'lodash/sample';
import times from 'lodash/times';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Song} from '../../../core/songs/Song';
import {DRAW_SIZE, drawFrom, notYetDrawn} from '../../../core/tools/Draw';
import {
  drawSizeChosen,
  songsDrawn,
  songsPutBack,
} from '../../../features/tools/PickerSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useFilteredSongs from '../../Hooks/useFilteredSongs';
import useFormats from '../../Hooks/useFormats';
import {SPACE} from '../../styles/Theme';
import {songTitle} from '../../Translations/SongTitle';
import ActionBar from '../../UIElements/ActionBar';
import Button from '../../UIElements/Button';
import EmptyState from '../../UIElements/EmptyState';
import Entering from '../../UIElements/Entering';
import RoundButton from '../../UIElements/RoundButton';
import SongCard from '../../UIElements/songs/SongCard';
import SongFilterBar from '../../UIElements/songs/SongFilterBar';
import StatPair from '../../UIElements/StatPair';
import EmptyPoolView from './components/EmptyPoolView';
import PickHero from './components/PickHero';
import ShuffleReel, {REEL_TITLES, SHUFFLE_MS} from './components/ShuffleReel';
import Stepper from './components/Stepper';
import ToolPage from './components/ToolPage';

const SongPickerScreen = () => {
  const {t} = useTranslation();
  const {number} = useFormats();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const moving = !useReducedMotion();
  const {songs, keepsChart} = useFilteredSongs();
  const {size, picks, drawn} = useAppSelector(state => state.picker);
  const [reel, setReel] = useState<string[] | null>(null);
  const pool = useMemo(() => songs.map(song => song.id), [songs]);
  const left = useMemo(() => notYetDrawn(pool, drawn).length, [pool, drawn]);

  /** Less those that a later change of filter has ruled out. */
  const songsOf = (ids: string[]): Song[] =>
    ids.flatMap(id => songs[pool.indexOf(id)] ?? []);

  useEffect(() => {
    if (reel) {
      const timer = setTimeout(() => setReel(null), SHUFFLE_MS);
      return () => clearTimeout(timer);
    }
  }, [reel]);

  const handleDraw = (): void => {
    const draw = drawFrom(pool, drawn, size);
    dispatch(songsDrawn(draw));
    if (moving) {
      const passing = times(REEL_TITLES - 1, () => sample(pool)!);
      setReel(
        songsOf([draw.picks[0], ...passing]).map(song => songTitle(song, t)),
      );
    }
  };

  const handleOpen = (song: Song): void =>
    navigation.dispatch(StackActions.push('SongDetail', {songId: song.id}));

  const renderPicks = () => {
    const shown = songsOf(picks);
    const Pick = shown.length === 1 ? PickHero : SongCard;
    return shown.length ? (
      <View aria-live="polite" style={styles.picks}>
        {shown.map((song, index) => (
          <Entering key={song.id} index={index}>
            <Pick song={song} keepsChart={keepsChart} onPress={handleOpen} />
          </Entering>
        ))}
      </View>
    ) : (
      <EmptyState
        icon="dice-multiple-outline"
        title={t('tools.picker.promptTitle')}
        line={t('tools.picker.prompt')}
      />
    );
  };

  return (
    <ToolPage
      title={t('tools.picker.title')}
      action={
        drawn.length > 0 && (
          <RoundButton
            icon="restore"
            label={t('tools.picker.putBack')}
            onPress={() => dispatch(songsPutBack())}
          />
        )
      }
      filters={<SongFilterBar />}
      footer={
        <ActionBar>
          <View style={styles.controls}>
            <Stepper
              label={t('tools.picker.size')}
              value={size}
              {...DRAW_SIZE}
              onChange={chosen => dispatch(drawSizeChosen(chosen))}
            />
            <Button
              icon="dice-multiple"
              label={t('tools.picker.draw', {size})}
              disabled={!pool.length || !!reel}
              onPress={handleDraw}
              style={styles.draw}
            />
          </View>
        </ActionBar>
      }>
      {pool.length ? (
        <>
          <StatPair
            left={{label: t('tools.picker.pool'), value: number(pool.length)}}
            right={{label: t('tools.picker.left'), value: number(left)}}
          />
          {reel ? <ShuffleReel titles={reel} /> : renderPicks()}
        </>
      ) : (
        <EmptyPoolView />
      )}
    </ToolPage>
  );
};

const styles = StyleSheet.create({
  picks: {gap: 10},
  controls: {flexDirection: 'row', gap: SPACE.card},
  draw: {flex: 1},
});

export default SongPickerScreen;
