import type {FeedKind} from '../../../core/catalogue/Feed';
import type {IconName} from '../../UIElements/Icon';

export const KIND_ICONS: Record<FeedKind | 'regions', IconName> = {
  games: 'gamepad-variant-outline',
  venues: 'map-marker-outline',
  songs: 'music-note',
  regions: 'earth',
};
