import {StyleSheet, View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {SPACE, type ToneName} from '../styles/Theme';
import Button, {type Action} from './Button';
import type {IconName} from './Icon';
import IconTile from './IconTile';
import Label from './Label';

export interface EmptyStateProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  line: string;
  action?: Action;
}

const EmptyState = ({
  icon,
  tone = 'accent',
  title,
  line,
  action,
}: EmptyStateProps) => {
  const {fill} = useTheme()[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.outerTile, {backgroundColor: fill}]}>
        <IconTile icon={icon} tone={tone} size={56} />
      </View>
      <Label variant="barTitle" role="heading" centered>
        {title}
      </Label>
      <Label muted centered>
        {line}
      </Label>
      {action && <Button small {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.gutter,
  },
  outerTile: {padding: 10, marginBottom: 10, borderRadius: 24},
  action: {marginTop: SPACE.between},
});

export default EmptyState;
