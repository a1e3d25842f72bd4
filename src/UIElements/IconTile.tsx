import {StyleSheet, View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {toTrio, type Tone} from '../styles/Theme';
import Icon, {type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconTile = ({icon, tone = 'accent', size = 44}: IconTileProps) => {
  const {fill, border, text} = toTrio(useTheme(), tone);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: fill,
          borderColor: border,
        },
      ]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {borderWidth: 1, alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
