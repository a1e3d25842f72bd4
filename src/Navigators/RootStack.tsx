import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import SongDetailScreen from '../FeatureScreens/Songs/SongDetailScreen';
import VenueDetailScreen from '../FeatureScreens/Venues/VenueDetailScreen';
import useStayCurrent from '../Hooks/useStayCurrent';
import useTheme from '../Hooks/useTheme';
import {useServices} from '../Providers/ServicesProvider';
import {toNavigationTheme} from '../Providers/ThemeProvider';
import MainTabs from './MainTabs';
import type {StackRoutes} from './Routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const RootStack = () => {
  const theme = useTheme();
  const {splash} = useServices();
  const still = useReducedMotion();
  useStayCurrent();

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{enabled: false}}
      onReady={splash.hide}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'fade',
        }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
        <Stack.Screen name="SongDetail" component={SongDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
