import {StyleSheet, View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {RADIUS, toTrio, type Tone} from '../styles/Theme';
import {tintOf} from '../styles/Tints';
import Icon, {type IconName} from './Icon';
import Label from './Label';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const Tag = ({label, tone = 'neutral', icon}: TagProps) => {
  const {fill, border, text} = toTrio(useTheme(), tone);
  return (
    <View style={[styles.tag, tintOf(fill, border)]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Label variant="tag" color={text}>
        {label}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
  },
});

export default Tag;
