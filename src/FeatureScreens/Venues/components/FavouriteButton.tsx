import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {selectFavouriteIds} from '../../../../features/favourites/FavouritesSlice';
import {setFavourite} from '../../../../features/favourites/FavouritesThunks';
import {selectSignedIn} from '../../../../features/session/SessionSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import RoundButton from '../../../UIElements/RoundButton';

interface FavouriteButtonProps {
  venueId: string;
}

const FavouriteButton = ({venueId}: FavouriteButtonProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const signedIn = useAppSelector(selectSignedIn);
  const on = useAppSelector(selectFavouriteIds).includes(venueId);
  const tappedAsGuest = useRef(false);
  const scale = useSharedValue(1);
  const pop = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  // A guest's tap counts if they come back from sign-in as a member.
  useEffect(() => {
    if (focused && tappedAsGuest.current) {
      tappedAsGuest.current = false;
      if (signedIn) {
        dispatch(setFavourite(venueId, true));
      }
    }
  }, [dispatch, focused, signedIn, venueId]);

  const handlePress = (): void => {
    if (!signedIn) {
      tappedAsGuest.current = true;
      navigation.navigate('SignIn');
      return;
    }
    dispatch(setFavourite(venueId, !on));
    scale.set(
      withSequence(
        withTiming(on ? 0.85 : 1.25, {duration: 110}),
        withSpring(1, {duration: 350, dampingRatio: 0.45}),
      ),
    );
  };

  return (
    <Animated.View style={pop}>
      <RoundButton
        icon={on ? 'heart' : 'heart-outline'}
        look={on ? 'solid' : 'plain'}
        label={t(on ? 'favourites.remove' : 'favourites.add')}
        onPress={handlePress}
      />
    </Animated.View>
  );
};

export default FavouriteButton;
