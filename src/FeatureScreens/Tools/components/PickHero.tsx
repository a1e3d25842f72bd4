import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Song} from '../../../../core/songs/Song';
import type {ChartTest} from '../../../../core/songs/SongFilter';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import {songTitle} from '../../../Translations/SongTitle';
import HeroCard from '../../../UIElements/HeroCard';
import Label from '../../../UIElements/Label';
import LevelChips from '../../../UIElements/songs/LevelChips';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';
import Tappable from '../../../UIElements/Tappable';

interface PickHeroProps {
  song: Song;
  keepsChart?: ChartTest;
  onPress: (song: Song) => void;
}

/** A song drawn alone, large enough to read while scrolling the cabinet's list. */
const PickHero = ({song, keepsChart, onPress}: PickHeroProps) => {
  const {t} = useTranslation();
  const {accent, trioOf} = useTheme();
  const game = useAppSelector(selectGamesById).get(song.gameId);

  return (
    <Tappable testID="song" onPress={() => onPress(song)}>
      <HeroCard eyebrow={t('tools.picker.latest')} style={styles.card}>
        <Label
          variant="sheetTitle"
          color={accent.text}
          centered
          numberOfLines={4}>
          {songTitle(song, t)}
        </Label>
        {!!song.artist && (
          <Label muted centered numberOfLines={2}>
            {song.artist}
          </Label>
        )}
        {game && (
          <TagRow>
            <Tag
              tone={trioOf(game.color)}
              icon="music-note"
              label={game.name}
            />
          </TagRow>
        )}
        <LevelChips
          charts={keepsChart ? song.charts.filter(keepsChart) : song.charts}
          game={game}
        />
      </HeroCard>
    </Tappable>
  );
};

const styles = StyleSheet.create({card: {gap: SPACE.between}});

export default PickHero;
