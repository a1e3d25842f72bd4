import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  css,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import useTheme from '../../../Hooks/useTheme';
import HeroCard from '../../../UIElements/HeroCard';
import Label from '../../../UIElements/Label';

export const SHUFFLE_MS = 650;
export const REEL_TITLES = 9;
const ROW_HEIGHT = 64;

const SPIN: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: {transform: [{translateY: -(REEL_TITLES - 1) * ROW_HEIGHT}]},
    to: {transform: [{translateY: 0}]},
  }),
  animationDuration: SHUFFLE_MS,
  animationTimingFunction: 'ease-out',
};

interface ShuffleReelProps {
  /** It lands on the first. */
  titles: string[];
}

const ShuffleReel = ({titles}: ShuffleReelProps) => {
  const {t} = useTranslation();
  const {accent} = useTheme();
  return (
    <HeroCard eyebrow={t('tools.picker.shuffling')}>
      <View aria-hidden style={styles.window}>
        <Animated.View style={SPIN}>
          {titles.map((title, index) => (
            <View key={index} style={styles.row}>
              <Label
                variant="sheetTitle"
                color={accent.text}
                centered
                numberOfLines={1}>
                {title}
              </Label>
            </View>
          ))}
        </Animated.View>
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  window: {alignSelf: 'stretch', height: ROW_HEIGHT, overflow: 'hidden'},
  row: {height: ROW_HEIGHT, justifyContent: 'center'},
});

export default ShuffleReel;
