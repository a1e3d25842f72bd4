import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Result} from '../../../../core/rating/Rating';
import type {Formula} from '../../../../core/rating/Shapes';
import useTheme from '../../../Hooks/useTheme';
import CountingFigure from '../../../UIElements/CountingFigure';
import HeroCard from '../../../UIElements/HeroCard';
import Label from '../../../UIElements/Label';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';
import useToolWords, {NO_FIGURE} from '../useToolWords';

interface RatingHeroProps {
  formula: Formula;
  result: Result | null;
  chartName: string | null;
}

const RatingHero = ({formula, result, chartName}: RatingHeroProps) => {
  const {t} = useTranslation();
  const {play, rating} = useToolWords();
  const theme = useTheme();

  return (
    <HeroCard eyebrow={t('tools.rating.rating')}>
      {!!chartName && (
        <Label variant="chip" centered numberOfLines={3}>
          {chartName}
        </Label>
      )}
      {result ? (
        <>
          <CountingFigure
            key={formula.decimals}
            testID="rating"
            value={result.rating}
            format={passing => rating(formula, {...result, rating: passing})}
          />
          <TagRow>
            {!!result.rank && (
              <Tag
                tone="accent"
                label={t('tools.rating.rank', {rank: result.rank})}
              />
            )}
            {result.estimate ? (
              <Tag tone="warning" label={t('tools.rating.estimate')} />
            ) : (
              <Tag label={play(formula, result)} />
            )}
          </TagRow>
        </>
      ) : (
        <>
          <Label aria-hidden variant="heroFigure" color={theme.text3}>
            {NO_FIGURE}
          </Label>
          <Label variant="meta" muted centered style={styles.prompt}>
            {t('tools.rating.prompt')}
          </Label>
        </>
      )}
    </HeroCard>
  );
};

// As high as the tags, so that the fields stay put while the player types.
const styles = StyleSheet.create({prompt: {paddingVertical: 3}});

export default RatingHero;
