import {View} from 'react-native';
import {RADIUS, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Label from './Label';

interface Stat {
  label: string;
  value: string;
}

interface StatPairProps {
  left: Stat;
  right: Stat;
  /** Shares the width by what each holds, such as a figure and a date. */
  uneven?: boolean;
}

/** Two inset tiles of label and value, side by side. */
const StatPair = ({left, right, uneven}: StatPairProps) => {
  const styles = useStyles();

  const renderStat = ({label, value}: Stat) => (
    <View accessible style={[styles.tile, !uneven && styles.even]}>
      <Label variant="eyebrow" muted>
        {label}
      </Label>
      <Label variant="rowFigure">{value}</Label>
    </View>
  );

  return (
    <View style={styles.pair}>
      {renderStat(left)}
      {renderStat(right)}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  pair: {alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  even: {flexBasis: 0},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACE.between,
    backgroundColor: theme.tile,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
}));

export default StatPair;
