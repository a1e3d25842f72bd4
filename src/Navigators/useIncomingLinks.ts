import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import isEqual from 'lodash/isEqual';
import {useServices} from '../Providers/ServicesProvider';
import type {ScreenProps, StackRoutes} from './Routes';

type Target =
  | ['VenueDetail', StackRoutes['VenueDetail']]
  | ['SongDetail', StackRoutes['SongDetail']];

// Chat apps add a slash or a query to the links that pass through them.
const LINK = /^beatroam:\/\/(venue|song)\/([\w-]{1,64})\/?(?:[?#]|$)/i;

/** Opens a linked venue or song on top of whatever the player was doing. */
const useIncomingLinks = (): void => {
  const {links} = useServices();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();

  useEffect(() => {
    const handleLink = (url: string | null): void => {
      const [, kind, id] = url?.match(LINK) ?? [];
      if (!id) {
        return;
      }
      const target: Target =
        kind.toLowerCase() === 'venue'
          ? ['VenueDetail', {venueId: id}]
          : ['SongDetail', {songId: id}];
      const {routes, index} = navigation.getState();
      const {name, params} = routes[index];
      if (!isEqual([name, params], target)) {
        navigation.push(...target);
      }
    };
    links.initial().then(handleLink);
    return links.subscribe(handleLink);
  }, [links, navigation]);
};

export default useIncomingLinks;
