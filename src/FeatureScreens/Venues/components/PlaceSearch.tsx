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
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Fade from '../../../UIElements/Fade';
import SearchBox from '../../../UIElements/SearchBox';
import PlaceSuggestions from './PlaceSuggestions';

const FADE_HEIGHT = 170;

interface PlaceSearchProps {
  onPick: (place: Place) => void;
  /** Of the box together with the children. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** What floats under the box while nothing is typed. */
  children: ReactNode;
}

const PlaceSearch = ({onPick, onLayout, children}: PlaceSearchProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [{text, submitted}, setEntry] = useState({text: '', submitted: false});
  const searching = text.trim() !== '';

  const handleType = (typed: string): void =>
    setEntry({text: typed, submitted: false});

  const handlePick = (place: Place): void => {
    Keyboard.dismiss();
    handleType('');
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
      <Fade color={theme.page} height={top + FADE_HEIGHT} />
      <View
        onLayout={event => searching || onLayout(event)}
        style={[styles.floating, {paddingTop: top + SPACE.between}]}>
        <View style={styles.box}>
          <SearchBox
            label={t('venues.search.label')}
            value={text}
            onChangeText={handleType}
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
