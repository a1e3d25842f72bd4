import chunk from 'lodash/chunk';
import {View} from 'react-native';
import useLargeText from '../Hooks/useLargeText';
import useTheme from '../Hooks/useTheme';
import {RADIUS} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Icon, {type IconName} from './Icon';
import IconTile from './IconTile';
import Label from './Label';
import Tappable from './Tappable';

interface ChoiceGridProps<Value> {
  label: string;
  choices: {value: Value; icon: IconName; label: string}[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
  columns?: number;
}

const ChoiceGrid = <Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
  columns = 3,
}: ChoiceGridProps<Value>) => {
  const theme = useTheme();
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(choices, large ? 2 : columns).map(row => (
        <View key={row[0].value} style={styles.row}>
          {row.map(choice => {
            const active = choice.value === chosen;
            return (
              <Tappable
                key={choice.value}
                role="radio"
                aria-checked={active}
                aria-label={choice.label}
                onPress={() => onChoose(choice.value)}
                style={[styles.square, active && styles.active]}>
                <IconTile
                  icon={choice.icon}
                  tone={active ? 'accent' : 'neutral'}
                />
                <Label
                  variant="tag"
                  centered
                  color={active ? theme.accent.text : theme.text2}>
                  {choice.label}
                </Label>
                {active && (
                  <View style={styles.check}>
                    <Icon
                      name="check-circle"
                      size={16}
                      color={theme.accent.text}
                    />
                  </View>
                )}
              </Tappable>
            );
          })}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  grid: {gap: 10},
  row: {flexDirection: 'row', gap: 10},
  square: {
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 14,
    backgroundColor: theme.tile,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
  active: {
    backgroundColor: theme.accent.opaqueFill,
    borderColor: theme.accent.solid,
  },
  check: {position: 'absolute', top: 5, right: 5},
}));

export default ChoiceGrid;
