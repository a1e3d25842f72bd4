import {StyleSheet, Text, type TextProps} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {FONT, TYPE} from '../styles/Theme';
import {inkOf} from '../styles/Tints';

interface LabelProps extends TextProps {
  variant?: keyof typeof TYPE;
  /** The secondary text colour. */
  muted?: boolean;
  color?: string;
  centered?: boolean;
}

// Text doubles under the system's setting; what is already large grows less.
const LARGEST_SCALED_SIZE = 44;

/** All text in the app. */
const Label = ({
  variant = 'body',
  muted,
  color,
  centered,
  style,
  ...rest
}: LabelProps) => {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.max(
        1,
        Math.min(2, LARGEST_SCALED_SIZE / TYPE[variant].fontSize),
      )}
      lineBreakStrategyIOS="hangul-word"
      // Unlike a View, a phone's Text ignores the aria form.
      accessibilityLiveRegion={rest['aria-live'] && 'polite'}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        inkOf(color ?? (muted ? theme.text2 : theme.text)),
        centered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPE,
  text: {fontFamily: FONT, flexShrink: 1, minWidth: 0},
  centered: {textAlign: 'center'},
});

export default Label;
