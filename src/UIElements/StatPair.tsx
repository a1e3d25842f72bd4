import {View} from 'react-native';
import {RADIUS, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Label from './Label';

interface Stat {
  label: string;
  value: string;
  /** Keeps room for a date on a narrow phone. */
  wide?: boolean;
}

interface StatPairProps {
  left: Stat;
  right: Stat;
}

const StatTile = ({label, value, wide}: Stat) => {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, wide && styles.wide]}>
      <Label variant="eyebrow" muted>
        {label}
      </Label>
      <Label variant="rowFigure">{value}</Label>
    </View>
  );
};

/** Two inset tiles of label and value, side by side. */
const StatPair = ({left, right}: StatPairProps) => (
  <View style={useStyles().pair}>
    <StatTile {...left} />
    <StatTile {...right} />
  </View>
);

const useStyles = themedStyles(theme => ({
  pair: {alignSelf: 'stretch', flexDirection: 'row', gap: 10},
  wide: {minWidth: 156},
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACE.between,
    backgroundColor: theme.inset,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
}));

export default StatPair;
