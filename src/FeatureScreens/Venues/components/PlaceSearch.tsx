import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Place} from '../../../../core/venues/Venue';
import useAndroidBack from '../../../Hooks/useAndroidBack';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import SearchBox from '../../../UIElements/SearchBox';
import PlaceSuggestions from './PlaceSuggestions';

const BLANK = {text: '', submitted: false};

interface PlaceSearchProps {
  onPick: (place: Place) => void;
  /** Of the box together with the children. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** What floats under the box while nothing is typed. */
  children: ReactNode;
}

const PlaceSearch = ({onPick, onLayout, children}: PlaceSearchProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [{text, submitted}, setEntry] = useState(BLANK);
  const searching = text.trim() !== '';

  useAndroidBack(() => setEntry(BLANK), searching);

  const handlePick = (place: Place): void => {
    Keyboard.dismiss();
    setEntry(BLANK);
    onPick(place);
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal={searching}
      style={[
        StyleSheet.absoluteFill,
        searching ? styles.covering : styles.floating,
      ]}>
      <View
        onLayout={event => searching || onLayout(event)}
        style={[styles.floating, {paddingTop: top + SPACE.between}]}>
        <View style={styles.box}>
          <SearchBox
            floating
            label={t('venues.search.label')}
            value={text}
            onChangeText={typed => setEntry({...BLANK, text: typed})}
            onSubmitEditing={() => setEntry({text, submitted: true})}
          />
        </View>
        <View style={searching ? styles.hidden : styles.floating}>
          {children}
        </View>
      </View>
      {searching && (
        <PlaceSuggestions
          query={text.trim()}
          submitted={submitted}
          onPick={handlePick}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(theme => ({
  floating: {zIndex: 1, pointerEvents: 'box-none'},
  covering: {zIndex: 1, backgroundColor: theme.page},
  hidden: {display: 'none'},
  box: {marginHorizontal: SPACE.gutter},
}));

export default PlaceSearch;
