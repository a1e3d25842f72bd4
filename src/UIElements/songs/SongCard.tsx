import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Song} from '../../../core/songs/Song';
import type {ChartTest} from '../../../core/songs/SongFilter';
import {selectGamesById} from '../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../redux/hooks';
import useFormats from '../../Hooks/useFormats';
import useTheme from '../../Hooks/useTheme';
import {SPACE} from '../../styles/Theme';
import {songTitle} from '../../Translations/SongTitle';
import Card from '../Card';
import IconTile from '../IconTile';
import Label from '../Label';
import LevelChips from './LevelChips';

interface SongCardProps {
  song: Song;
  /** Tells the charts to show; all of them if left out. */
  keepsChart?: ChartTest;
  isNew?: boolean;
  onPress: (song: Song) => void;
}

const SongCard = ({song, keepsChart, isNew, onPress}: SongCardProps) => {
  const {t} = useTranslation();
  const {day} = useFormats();
  const theme = useTheme();
  const game = useAppSelector(selectGamesById).get(song.gameId);
  const trio = game ? theme.trioOf(game.color) : theme.neutral;
  const charts = keepsChart ? song.charts.filter(keepsChart) : song.charts;
  const title = songTitle(song, t);
  const age = isNew ? t('songs.new') : song.addedAt && day(song.addedAt);
  const spoken = [
    title,
    song.artist,
    game?.name,
    age,
    ...charts.map(({difficulty, level}) => `${difficulty} ${level}`),
  ];

  return (
    <Card
      testID="song"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(song)}
      style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="music-note" tone={trio} />
        <View style={styles.grow}>
          <View style={styles.row}>
            <Label
              variant="tag"
              color={trio.text}
              numberOfLines={1}
              style={styles.grow}>
              {game?.name}
            </Label>
            <Label
              variant={isNew ? 'eyebrow' : 'tag'}
              color={isNew ? theme.accent.text : theme.text3}
              style={!isNew && styles.date}>
              {age}
            </Label>
          </View>
          <Label
            variant="cardTitle"
            muted={!song.title.trim()}
            numberOfLines={2}>
            {title}
          </Label>
          {!!song.artist && (
            <Label variant="meta" muted numberOfLines={1}>
              {song.artist}
            </Label>
          )}
        </View>
      </View>
      <LevelChips charts={charts} game={game} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACE.between, gap: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.between},
  grow: {flex: 1},
  date: {fontWeight: '600'},
});

export default memo(SongCard);
