import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {displayName} from '../../app.json';
import GameEditorScreen from '../FeatureScreens/Maintain/GameEditorScreen';
import HistoryEntryScreen from '../FeatureScreens/Maintain/HistoryEntryScreen';
import HistoryScreen from '../FeatureScreens/Maintain/HistoryScreen';
import ImportScreen from '../FeatureScreens/Maintain/ImportScreen';
import MachineEditorScreen from '../FeatureScreens/Maintain/MachineEditorScreen';
import RecordsScreen from '../FeatureScreens/Maintain/RecordsScreen';
import RegionEditorScreen from '../FeatureScreens/Maintain/RegionEditorScreen';
import SongEditorScreen from '../FeatureScreens/Maintain/SongEditorScreen';
import VenueEditorScreen from '../FeatureScreens/Maintain/VenueEditorScreen';
import FavouritesScreen from '../FeatureScreens/Me/FavouritesScreen';
import MyReportsScreen from '../FeatureScreens/Reports/MyReportsScreen';
import ReportFormScreen from '../FeatureScreens/Reports/ReportFormScreen';
import ReportThreadScreen from '../FeatureScreens/Reports/ReportThreadScreen';
import SignInFlow from '../FeatureScreens/SignIn/SignInFlow';
import SongDetailScreen from '../FeatureScreens/Songs/SongDetailScreen';
import CreditCounterScreen from '../FeatureScreens/Tools/CreditCounterScreen';
import QueueTimerScreen from '../FeatureScreens/Tools/QueueTimerScreen';
import RatingCalculatorScreen from '../FeatureScreens/Tools/RatingCalculatorScreen';
import SongPickerScreen from '../FeatureScreens/Tools/SongPickerScreen';
import VenueDetailScreen from '../FeatureScreens/Venues/VenueDetailScreen';
import useQueueAlarm from '../Hooks/useQueueAlarm';
import useStayCurrent from '../Hooks/useStayCurrent';
import useTheme from '../Hooks/useTheme';
import {useServices} from '../Providers/ServicesProvider';
import {toNavigationTheme} from '../Providers/ThemeProvider';
import MainTabs from './MainTabs';
import type {StackRoutes} from './Routes';
import SignInPrompt from './SignInPrompt';

const Stack = createNativeStackNavigator<StackRoutes>();

const RootStack = () => {
  const theme = useTheme();
  const {splash} = useServices();
  const still = useReducedMotion();
  useStayCurrent();
  useQueueAlarm();

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{
        formatter: (_options, route) => `${displayName} · ${route?.name}`,
      }}
      onReady={splash.hide}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'fade',
        }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="SignIn" component={SignInFlow} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="ReportForm" component={ReportFormScreen} />
        <Stack.Screen name="MyReports" component={MyReportsScreen} />
        <Stack.Screen name="ReportThread" component={ReportThreadScreen} />
        <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
        <Stack.Screen name="SongDetail" component={SongDetailScreen} />
        <Stack.Screen
          name="RatingCalculator"
          component={RatingCalculatorScreen}
        />
        <Stack.Screen name="QueueTimer" component={QueueTimerScreen} />
        <Stack.Screen name="CreditCounter" component={CreditCounterScreen} />
        <Stack.Screen name="SongPicker" component={SongPickerScreen} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="GameEditor" component={GameEditorScreen} />
        <Stack.Screen name="VenueEditor" component={VenueEditorScreen} />
        <Stack.Screen name="MachineEditor" component={MachineEditorScreen} />
        <Stack.Screen name="SongEditor" component={SongEditorScreen} />
        <Stack.Screen name="RegionEditor" component={RegionEditorScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
      <SignInPrompt />
    </NavigationContainer>
  );
};

export default RootStack;
