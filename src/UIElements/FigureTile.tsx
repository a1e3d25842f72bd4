import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACE, TYPE, type Trio} from '../styles/Theme';
import {tintOf} from '../styles/Tints';
import Label from './Label';

interface FigureTileProps extends ViewProps {
  figure: string;
  variant: keyof typeof TYPE;
  trio: Trio;
}

/** As an IconTile, with a level or a count in place of the icon. */
const FigureTile = ({
  figure,
  variant,
  trio: {fill, border, text},
  style,
  ...rest
}: FigureTileProps) => (
  <View {...rest} style={[styles.tile, tintOf(fill, border), style]}>
    <Label variant={variant} color={text}>
      {figure}
    </Label>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    minWidth: SPACE.touch,
    minHeight: SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});

export default FigureTile;
