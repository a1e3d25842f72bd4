import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {selectIsMaintainer} from '../../features/session/SessionSlice';
import {useAppSelector} from '../../redux/hooks';
import MaintainScreen from '../FeatureScreens/Maintain/MaintainScreen';
import MeScreen from '../FeatureScreens/Me/MeScreen';
import ScoresScreen from '../FeatureScreens/Scores/ScoresScreen';
import SongsScreen from '../FeatureScreens/Songs/SongsScreen';
import ToolsScreen from '../FeatureScreens/Tools/ToolsScreen';
import MapScreen from '../FeatureScreens/Venues/MapScreen';
import type {TabRoutes} from './Routes';
import TabBar from './TabBar';
import useIncomingLinks from './useIncomingLinks';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const MainTabs = () => {
  const maintainer = useAppSelector(selectIsMaintainer);
  useIncomingLinks();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Songs" component={SongsScreen} />
      <Tabs.Screen name="Scores" component={ScoresScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
      {maintainer && <Tabs.Screen name="Maintain" component={MaintainScreen} />}
    </Tabs.Navigator>
  );
};

export default MainTabs;
