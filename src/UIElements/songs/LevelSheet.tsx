import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {levelLabel, type LevelStep} from '../../../core/songs/FilterChoices';
import {
  NO_FILTER,
  withLevelEnd,
  type LevelRange,
} from '../../../core/songs/SongFilter';
import useTheme from '../../Hooks/useTheme';
import {RADIUS, SPACE} from '../../styles/Theme';
import {themedStyles} from '../../styles/ThemedStyles';
import ClearDoneButtons from '../ClearDoneButtons';
import Label from '../Label';
import Sheet from '../Sheet';
import Tappable from '../Tappable';

const ENDS = ['min', 'max'] as const;

interface LevelSheetProps {
  steps: LevelStep[];
  range: LevelRange;
  onChange: (range: LevelRange) => void;
  onClose: () => void;
}

/** Picks a range in two taps: its lowest level, then its highest. */
const LevelSheet = ({steps, range, onChange, onClose}: LevelSheetProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [moving, setMoving] = useState<keyof LevelRange>('min');
  const {min, max} = range;
  const open = min === null && max === null;

  const handleStep = (value: number): void => {
    onChange(withLevelEnd(range, moving, value));
    setMoving(moving === 'min' ? 'max' : 'min');
  };

  const handleClear = (): void => {
    onChange(NO_FILTER.levels);
    setMoving('min');
  };

  const renderEnd = (end: keyof LevelRange) => {
    const value = range[end];
    return (
      <Tappable
        key={end}
        role="radio"
        aria-checked={end === moving}
        onPress={() => setMoving(end)}
        style={[styles.tile, styles.end, end === moving && styles.movingEnd]}>
        <Label
          variant="eyebrow"
          color={end === moving ? theme.accent.text : theme.text2}>
          {t(`songs.levelEnds.${end}`)}
        </Label>
        <Label variant="rowFigure" muted={value === null}>
          {value === null ? t('songs.anyLevel') : levelLabel(steps, value)}
        </Label>
      </Tappable>
    );
  };

  const renderStep = ({value, label}: LevelStep) => {
    const atEnd = value === min || value === max;
    const within = !open && value >= (min ?? 0) && value <= (max ?? Infinity);
    const ink = within ? theme.accent.text : theme.text;
    return (
      <View key={value} style={styles.cell}>
        <Tappable
          role="checkbox"
          aria-checked={within}
          aria-label={t('songs.levelOnly', {level: label})}
          onPress={() => handleStep(value)}
          style={[styles.tile, within && styles.within, atEnd && styles.atEnd]}>
          <Label variant="chip" color={atEnd ? theme.onAccent : ink}>
            {label}
          </Label>
        </Tappable>
      </View>
    );
  };

  return (
    <Sheet
      title={t('songs.level')}
      onClose={onClose}
      footer={
        <>
          <View
            role="radiogroup"
            aria-label={t('songs.level')}
            style={styles.pair}>
            {ENDS.map(renderEnd)}
          </View>
          <ClearDoneButtons
            clearable={!open}
            onClear={handleClear}
            onDone={onClose}
          />
        </>
      }>
      <View style={styles.grid}>{steps.map(renderStep)}</View>
    </Sheet>
  );
};

const useStyles = themedStyles(theme => ({
  pair: {flexDirection: 'row', gap: SPACE.between},
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3},
  cell: {width: '20%', padding: 3},
  tile: {
    minHeight: SPACE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.inset,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
  end: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  movingEnd: {borderColor: theme.accent.solid, borderBottomWidth: 3},
  within: {
    backgroundColor: theme.accent.fill,
    borderColor: theme.accent.border,
  },
  atEnd: {backgroundColor: theme.accent.solid},
}));

export default LevelSheet;
