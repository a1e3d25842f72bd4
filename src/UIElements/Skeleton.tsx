import times from 'lodash/times';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import {RADIUS, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Card from './Card';

const PULSE: CSSAnimationProperties = {
  animationName: css.keyframes({from: {opacity: 1}, to: {opacity: 0.45}}),
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  rows?: number;
}

/** Pulsing cards that hold a list's place while it loads. */
const Skeleton = ({rows = 5}: SkeletonProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const moving = !useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, moving && PULSE]}>
      {times(rows, row => (
        <Card key={row} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
};

const useStyles = themedStyles(theme => ({
  list: {gap: 10},
  card: {flexDirection: 'row', alignItems: 'center'},
  tile: {
    width: SPACE.touch,
    height: SPACE.touch,
    borderRadius: RADIUS.tile,
    backgroundColor: theme.softBorder,
  },
  lines: {flex: 1, gap: 10},
  line: {
    width: '75%',
    height: 12,
    borderRadius: 6,
    backgroundColor: theme.border,
  },
  shortLine: {width: '45%', backgroundColor: theme.softBorder},
}));

export default Skeleton;
