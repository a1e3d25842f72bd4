import {useState, type ReactNode, type Ref} from 'react';
import {Platform, TextInput, View, type TextInputProps} from 'react-native';
import useTheme from '../Hooks/useTheme';
import {withAlpha} from '../styles/Color';
import {inputBox} from '../styles/InputBox';
import {FONT, SPACE} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import Icon, {type IconName} from './Icon';

// iOS thins the colour behind selected text by itself.
const SELECTION_ALPHA = Platform.OS === 'android' ? 0.35 : 1;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  invalid?: boolean;
  /** Raised, for lying over the map. */
  floating?: boolean;
  /** A button inside the right edge. */
  trailing?: ReactNode;
}

/** The inset input inside Field and SearchBox. */
const TextBox = ({
  icon,
  invalid,
  floating,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps) => {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        floating && styles.floating,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        placeholderTextColor={theme.text3}
        selectionColor={withAlpha(theme.accent.solid, SELECTION_ALPHA)}
        cursorColor={theme.accent.solid}
        selectionHandleColor={theme.accent.solid}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          rest.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  ...inputBox(theme),
  floating: {backgroundColor: theme.card},
  focused: {borderColor: theme.accent.solid},
  icon: {paddingLeft: 14},
  // The box's border shows focus in place of the outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.between,
    fontFamily: FONT,
    fontSize: 16,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: {paddingLeft: 8},
  multiline: {minHeight: 120, textAlignVertical: 'top'},
}));

export default TextBox;
