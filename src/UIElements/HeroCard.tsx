import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {RADIUS, SPACE, toTrio, type Tone} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Label from './Label';

interface HeroCardProps {
  eyebrow: string;
  /** Of the border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** The big figure, usually a CountingFigure, then tags or a line. */
  children: ReactNode;
}

/** A screen's answer, centred on the one kind of card that casts a shadow. */
const HeroCard = ({
  eyebrow,
  tone = 'accent',
  style,
  children,
}: HeroCardProps) => {
  const {border} = toTrio(useTheme(), tone);
  return (
    <View style={[useStyles().card, {borderColor: border}, style]}>
      <Label variant="eyebrow" muted centered>
        {eyebrow}
      </Label>
      {children}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  card: {
    alignItems: 'center',
    gap: 4,
    padding: SPACE.card,
    backgroundColor: theme.card,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${theme.shadow}`,
  },
}));

export default HeroCard;
