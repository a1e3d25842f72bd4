import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import useTheme from '../../../Hooks/useTheme';
import {RADIUS} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Card from '../../../UIElements/Card';
import Entering from '../../../UIElements/Entering';
import Icon, {type IconName} from '../../../UIElements/Icon';
import IconTile from '../../../UIElements/IconTile';
import Label from '../../../UIElements/Label';

// The most characters that fit a narrow phone's tile at the large size.
const LARGE_FIGURE = 6;

interface ToolTileProps {
  index: number;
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
  return (
    <Entering index={index} style={styles.cell}>
      <Card
        onPress={() => navigation.navigate(route)}
        style={[styles.tile, active && styles.active]}>
        <View style={styles.watermark}>
          <Icon name={icon} size={132} color={theme.separator} />
        </View>
        <View style={styles.heading}>
          <IconTile icon={icon} />
          <Label variant="cardTitle">{title}</Label>
        </View>
        <View>
          {!!figure && (
            <Label
              variant={figure.length > LARGE_FIGURE ? 'barTitle' : 'figure'}
              color={theme.accent.text}
              numberOfLines={3}>
              {figure}
            </Label>
          )}
          <Label variant="meta" muted>
            {line}
          </Label>
        </View>
      </Card>
    </Entering>
  );
};

const useStyles = themedStyles(theme => ({
  cell: {flex: 1},
  tile: {
    flexGrow: 1,
    minHeight: 190,
    justifyContent: 'space-between',
    padding: 14,
    paddingRight: 8,
    borderRadius: RADIUS.chip,
  },
  active: {
    backgroundColor: theme.accent.fill,
    borderColor: theme.accent.border,
  },
  watermark: {
    position: 'absolute',
    top: '32%',
    right: -34,
    transform: [{rotate: '-12deg'}],
  },
  heading: {gap: 10},
}));

export default ToolTile;
