import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FORMULA_NAMES} from '../../../core/rating/Formulas';
import {FORMULAS, readPlay} from '../../../core/rating/Rating';
import {countCredits, totalsOf} from '../../../core/tools/Credits';
import {isUnderWay, writeCountdown} from '../../../core/tools/Queue';
import {selectSongsById} from '../../../features/catalogue/CatalogueSelectors';
import {selectEntry} from '../../../features/tools/CalculatorSlice';
import {useAppSelector} from '../../../redux/hooks';
import {SPACE} from '../../styles/Theme';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import TabHeader from '../../UIElements/TabHeader';
import useSongWords from '../Songs/useSongWords';
import ToolTile from './components/ToolTile';
import useQueue from './useQueue';
import useToolWords from './useToolWords';

const RatingTile = () => {
  const {t, rating} = useToolWords();
  const entry = useAppSelector(selectEntry);
  const formula = FORMULAS[entry.formula];
  const {result} = readPlay(formula, entry);
  return (
    <ToolTile
      index={0}
      route="RatingCalculator"
      icon="calculator-variant-outline"
      title={t('tools.rating.title')}
      figure={result && rating(formula, result)}
      line={result ? FORMULA_NAMES[entry.formula] : t('tools.rating.idle')}
    />
  );
};

const QueueTile = () => {
  const {t} = useTranslation();
  const {queue, left, turnAt, caption} = useQueue();
  const idle = queue.phase === 'ready';
  const state =
    queue.phase === 'running' && turnAt
      ? t('tools.queue.turnAt', {time: turnAt})
      : caption;
  return (
    <ToolTile
      index={1}
      route="QueueTimer"
      icon="timer-outline"
      title={t('tools.queue.title')}
      active={isUnderWay(queue)}
      figure={idle ? null : writeCountdown(left)}
      line={idle ? t('tools.queue.idle') : state}
    />
  );
};

const CreditsTile = () => {
  const {t, amount} = useToolWords();
  const runs = useAppSelector(state => state.credits.runs);
  const count = countCredits(runs);
  return (
    <ToolTile
      index={2}
      route="CreditCounter"
      icon="circle-multiple-outline"
      title={t('tools.credits.title')}
      figure={totalsOf(runs).map(amount).join(' + ')}
      line={count ? t('tools.credits.count', {count}) : t('tools.credits.idle')}
    />
  );
};

const PickerTile = () => {
  const {t, title} = useSongWords();
  const song = useAppSelector(state => {
    const [id] = state.picker.picks;
    return id ? selectSongsById(state).get(id) : undefined;
  });
  return (
    <ToolTile
      index={3}
      route="SongPicker"
      icon="dice-multiple-outline"
      title={t('tools.picker.title')}
      figure={song ? title(song) : null}
      line={t(song ? 'tools.picker.latest' : 'tools.picker.idle')}
    />
  );
};

const ToolsScreen = () => {
  const {t} = useTranslation();
  return (
    <Page>
      <TabHeader eyebrow={t('tools.eyebrow')} title={t('tabs.Tools')} />
      <PageScroll contentContainerStyle={styles.grid}>
        <View style={styles.row}>
          <RatingTile />
          <QueueTile />
        </View>
        <View style={styles.row}>
          <CreditsTile />
          <PickerTile />
        </View>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: {gap: SPACE.between, paddingBottom: SPACE.gutter},
  row: {flexGrow: 1, flexDirection: 'row', gap: SPACE.between},
});

export default ToolsScreen;
