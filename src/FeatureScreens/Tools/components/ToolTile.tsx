import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import useLargeText from '../../../Hooks/useLargeText';
import useTheme from '../../../Hooks/useTheme';
import {blend} from '../../../styles/Color';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Card from '../../../UIElements/Card';
import Entering from '../../../UIElements/Entering';
import Fade from '../../../UIElements/Fade';
import type {IconName} from '../../../UIElements/Icon';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';

// The most characters that fit a narrow phone's tile at the large size.
const LARGE_FIGURE = 6;
// The opacity of each ring that spreads from the icon.
const RIPPLES = [0.9, 0.5, 0.25];

export interface TilePlace {
  index: number;
  /** Of the picture, which takes the height that the words leave. */
  artHeight: number;
}

interface ToolTileProps extends TilePlace {
  route: 'RatingCalculator' | 'QueueTimer' | 'CreditCounter' | 'SongPicker';
  icon: IconName;
  title: string;
  /** The tool's answer as it stands, if it has one. */
  figure: string | null;
  line: string;
  active?: boolean;
}

const ToolTile = ({
  index,
  artHeight,
  route,
  icon,
  title,
  figure,
  line,
  active,
}: ToolTileProps) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const styles = useStyles();
  const large = useLargeText();
  const iconSize = Math.round(32 + artHeight / 6);
  const wash = blend(theme.accent.solid, theme.card, active ? 0.4 : 0.22);

  const renderRipple = (opacity: number, ring: number) => {
    const size = iconSize * (1.5 + ring * 0.55);
    return (
      <View
        key={ring}
        style={[
          styles.ripple,
          {width: size, height: size, borderRadius: size / 3, opacity},
        ]}
      />
    );
  };

  return (
    <Entering index={index} style={large ? styles.wholeRow : styles.cell}>
      <Card
        onPress={() => navigation.navigate(route)}
        style={[styles.tile, active && styles.activeTile]}>
        <View style={[styles.art, {height: artHeight}]}>
          <Fade color={wash} height={artHeight} />
          {RIPPLES.map(renderRipple)}
          <IconTile icon={icon} size={iconSize} />
        </View>
        <View style={styles.words}>
          <Label variant="cardTitle">{title}</Label>
          <View>
            {!!figure && (
              <Label
                variant={figure.length > LARGE_FIGURE ? 'cardTitle' : 'figure'}
                color={theme.accent.text}
                numberOfLines={2}>
                {figure}
              </Label>
            )}
            <Label variant="meta" muted>
              {line}
            </Label>
          </View>
        </View>
      </Card>
    </Entering>
  );
};

const useStyles = themedStyles(theme => ({
  cell: {flex: 1},
  wholeRow: {width: '100%'},
  tile: {flexGrow: 1, gap: 0, padding: 0, borderRadius: RADIUS.chip},
  activeTile: {borderColor: theme.accent.solid},
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ripple: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: theme.accent.border,
  },
  words: {gap: 4, padding: SPACE.between},
}));

export default ToolTile;
