import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles/Theme';
import type {IconName} from '../../../UIElements/Icon';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';

interface FieldGroupProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A titled part of a long form. */
const FieldGroup = ({icon, title, children}: FieldGroupProps) => (
  <View style={styles.group}>
    <View style={styles.heading}>
      <IconTile icon={icon} size={34} />
      <Label variant="barTitle" role="heading">
        {title}
      </Label>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: SPACE.card, marginBottom: 8},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
});

export default FieldGroup;
