import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useTheme from '../Hooks/useTheme';
import type {ToneName} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import {tintOf} from '../styles/Tints';
import Icon, {type IconName} from './Icon';
import Label from './Label';

const SQUARE = 32;

interface StepTrackProps {
  steps: string[];
  /** The index of the step that has been reached. */
  current: number;
  /** Of the current step. */
  tone?: ToneName;
  /** In place of the current step's number. */
  icon?: IconName;
}

/** Numbered squares joined by lines. */
const StepTrack = ({steps, current, tone = 'accent', icon}: StepTrackProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const ahead = {fill: theme.inset, border: theme.border, text: theme.text3};
  const here = {...theme[tone], border: theme[tone].solid};

  const lineInto = (index: number) => (
    <View
      style={[
        styles.line,
        index > 0 && index < steps.length && styles.drawn,
        index > 0 && index <= current && styles.passed,
      ]}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', {
        number: current + 1,
        total: steps.length,
        name: steps[current],
      })}
      style={styles.track}>
      {steps.map((step, index) => {
        const past = index < current;
        const {fill, border, text} =
          index > current ? ahead : past ? theme.accent : here;
        const mark = past ? 'check' : index === current && icon;
        return (
          <View key={step} style={styles.step}>
            <View style={styles.rail}>
              {lineInto(index)}
              <View style={[styles.square, tintOf(fill, border)]}>
                {mark ? (
                  <Icon name={mark} size={18} color={text} />
                ) : (
                  <Label
                    variant="chip"
                    color={text}
                    maxFontSizeMultiplier={1.5}>
                    {index + 1}
                  </Label>
                )}
              </View>
              {lineInto(index + 1)}
            </View>
            <Label variant="tag" centered color={past ? theme.text2 : text}>
              {step}
            </Label>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  track: {flexDirection: 'row'},
  step: {flex: 1, gap: 6},
  rail: {flexDirection: 'row', alignItems: 'center', gap: 6},
  line: {flex: 1, height: 2},
  drawn: {backgroundColor: theme.border},
  passed: {backgroundColor: theme.accent.solid},
  square: {
    minWidth: SQUARE,
    minHeight: SQUARE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
  },
}));

export default StepTrack;
