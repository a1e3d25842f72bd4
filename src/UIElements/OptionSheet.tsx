import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {fold} from '../../core/text/Fold';
import useTheme from '../Hooks/useTheme';
import {RADIUS} from '../styles/Theme';
import {themedStyles} from '../styles/ThemedStyles';
import ClearDoneButtons from './ClearDoneButtons';
import Icon from './Icon';
import Label from './Label';
import SearchBox from './SearchBox';
import Sheet from './Sheet';
import Tappable from './Tappable';

const SEARCHABLE_FROM = 10;

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A game's or difficulty's colour. */
  dot?: string;
  /** A count or other short fact at the right. */
  aside?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  chosen: readonly Value[];
  /** Several may be chosen. Otherwise a choice closes the sheet. */
  multiple?: boolean;
  onChange: (chosen: Value[]) => void;
  onClose: () => void;
}

/** Picks one or several from a list, which is searchable when long. */
const OptionSheet = <Value extends string>({
  title,
  options,
  chosen,
  multiple,
  onChange,
  onClose,
}: OptionSheetProps<Value>) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const long = options.length >= SEARCHABLE_FROM;
  const role = multiple ? 'checkbox' : 'radio';
  const needle = fold(query);
  const searching = needle !== '';
  const folded = useMemo(
    () => (searching ? options.map(option => fold(option.label)) : null),
    [options, searching],
  );
  const shown = folded
    ? options.filter((_, index) => folded[index].includes(needle))
    : options;

  const handlePress = (value: Value): void => {
    if (multiple) {
      onChange(xor(chosen, [value]));
    } else {
      onChange([value]);
      onClose();
    }
  };

  const renderOption = ({value, label, dot, aside}: Option<Value>) => {
    const active = chosen.includes(value);
    return (
      <Tappable
        key={value}
        role={role}
        aria-checked={active}
        aria-label={label}
        onPress={() => handlePress(value)}
        style={[styles.option, active && styles.active]}>
        {!!dot && <View style={[styles.dot, {backgroundColor: dot}]} />}
        <Label variant="chip" style={styles.grow}>
          {label}
        </Label>
        {!!aside && (
          <Label variant="meta" muted>
            {aside}
          </Label>
        )}
        <Icon
          name={MARKS[role][active ? 1 : 0]}
          color={active ? theme.accent.text : theme.text3}
        />
      </Tappable>
    );
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={long}
      footer={
        multiple && (
          <ClearDoneButtons
            clearable={chosen.length > 0}
            onClear={() => onChange([])}
            onDone={onClose}
          />
        )
      }>
      {long ? (
        <>
          <SearchBox
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
          <FlatList
            data={shown}
            keyExtractor={option => option.value}
            renderItem={({item}) => renderOption(item)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <Label muted centered>
                {t('common.noMatch')}
              </Label>
            }
          />
        </>
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
};

const useStyles = themedStyles(theme => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: theme.inset,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
  active: {
    backgroundColor: theme.accent.fill,
    borderColor: theme.accent.border,
  },
  dot: {width: 12, height: 12, borderRadius: 6},
  grow: {flex: 1},
}));

export default OptionSheet;
