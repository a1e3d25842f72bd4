import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FactChange} from '../../../../core/editing/Facts';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';

const SIDES = [
  ['before', 'neutral'],
  ['after', 'success'],
  ['theirs', 'warning'],
  ['yours', 'accent'],
] as const;

type Shown = Pick<FactChange, 'key' | 'label'> &
  Partial<Record<(typeof SIDES)[number][0], string>>;

interface ChangeCardProps {
  changes: Shown[];
  /** For a record that was added or deleted whole, where one side says it all. */
  oneSided?: boolean;
}

const ChangeCard = ({changes, oneSided}: ChangeCardProps) => {
  const {t} = useTranslation();
  const theme = useTheme();

  const renderSides = (change: Shown) =>
    SIDES.filter(([side]) => change[side] !== undefined).map(([side, tone]) => (
      <View key={side} style={styles.side}>
        <Label variant="tag" color={theme[tone].text} style={styles.name}>
          {t(`maintain.history.${side}`)}
        </Label>
        <Label
          selectable
          muted={side === 'before' || !change[side]}
          style={styles.value}>
          {change[side] || t('maintain.history.blank')}
        </Label>
      </View>
    ));

  return (
    <Card flush>
      {changes.map(change => (
        <View key={change.key} testID="change" style={styles.change}>
          <Label variant="chip" muted={oneSided}>
            {change.label}
          </Label>
          {oneSided ? (
            <Label selectable>{change.after || change.before}</Label>
          ) : (
            renderSides(change)
          )}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  change: {
    gap: 4,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.between,
  },
  side: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  name: {minWidth: 52, flexShrink: 0},
  value: {flex: 1},
});

export default ChangeCard;
