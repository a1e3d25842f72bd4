import clamp from 'lodash/clamp';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FORMULA_NAMES} from '../../../core/rating/Formulas';
import {FORMULAS, readPlay} from '../../../core/rating/Rating';
import {countCredits, totalsOf} from '../../../core/tools/Credits';
import {isUnderWay, writeCountdown} from '../../../core/tools/Queue';
import {selectSong} from '../../../features/catalogue/CatalogueSelectors';
import {selectEntry} from '../../../features/tools/CalculatorSlice';
import {useAppSelector} from '../../../redux/hooks';
import {SPACE} from '../../styles/Theme';
import {songTitle} from '../../Translations/SongTitle';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import TabHeader from '../../UIElements/TabHeader';
import ToolTile, {type TilePlace} from './components/ToolTile';
import useQueue from './useQueue';
import useToolWords from './useToolWords';

// What a row needs beside its pictures: the words and the gaps.
const WORDS_HEIGHT = 140;

const RatingTile = (place: TilePlace) => {
  const {t} = useTranslation();
  const {rating} = useToolWords();
  const entry = useAppSelector(selectEntry);
  const formula = FORMULAS[entry.formula];
  const {result} = readPlay(formula, entry);
  return (
    <ToolTile
      {...place}
      route="RatingCalculator"
      icon="calculator-variant-outline"
      title={t('tools.rating.title')}
      figure={result && rating(formula, result)}
      line={result ? FORMULA_NAMES[entry.formula] : t('tools.rating.idle')}
    />
  );
};

const QueueTile = (place: TilePlace) => {
  const {t} = useTranslation();
  const {queue, left, turnAt, caption} = useQueue();
  const idle = queue.phase === 'ready';
  const state =
    queue.phase === 'running' && turnAt
      ? t('tools.queue.turnAt', {time: turnAt})
      : caption;
  return (
    <ToolTile
      {...place}
      route="QueueTimer"
      icon="timer-outline"
      title={t('tools.queue.title')}
      active={isUnderWay(queue)}
      figure={idle ? null : writeCountdown(left)}
      line={idle ? t('tools.queue.idle') : state}
    />
  );
};

const CreditsTile = (place: TilePlace) => {
  const {t} = useTranslation();
  const {amount} = useToolWords();
  const runs = useAppSelector(state => state.credits.runs);
  const count = countCredits(runs);
  return (
    <ToolTile
      {...place}
      route="CreditCounter"
      icon="circle-multiple-outline"
      title={t('tools.credits.title')}
      figure={totalsOf(runs).map(amount).join(' + ')}
      line={count ? t('tools.credits.count', {count}) : t('tools.credits.idle')}
    />
  );
};

const PickerTile = (place: TilePlace) => {
  const {t} = useTranslation();
  const song = useAppSelector(state => {
    const [id] = state.picker.picks;
    return id ? selectSong(state, id) : undefined;
  });
  return (
    <ToolTile
      {...place}
      route="SongPicker"
      icon="dice-multiple-outline"
      title={t('tools.picker.title')}
      figure={song ? songTitle(song, t) : null}
      line={t(song ? 'tools.picker.latest' : 'tools.picker.idle')}
    />
  );
};

const ToolsScreen = () => {
  const {t} = useTranslation();
  const [height, setHeight] = useState(0);
  const artHeight = clamp(Math.floor(height / 2) - WORDS_HEIGHT, 64, 220);
  return (
    <Page>
      <TabHeader eyebrow={t('tools.eyebrow')} title={t('tabs.Tools')} />
      <PageScroll
        onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
        contentContainerStyle={styles.grid}>
        <View style={styles.row}>
          <RatingTile index={0} artHeight={artHeight} />
          <QueueTile index={1} artHeight={artHeight} />
        </View>
        <View style={styles.row}>
          <CreditsTile index={2} artHeight={artHeight} />
          <PickerTile index={3} artHeight={artHeight} />
        </View>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: {gap: SPACE.between, paddingBottom: SPACE.gutter},
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACE.between,
  },
});

export default ToolsScreen;
