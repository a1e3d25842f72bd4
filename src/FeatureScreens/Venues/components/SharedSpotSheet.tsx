import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {byName} from '../../../../core/venues/Nearest';
import type {Venue} from '../../../../core/venues/Venue';
import useNow from '../../../Hooks/useNow';
import Sheet from '../../../UIElements/Sheet';
import VenueRow from '../../../UIElements/venues/VenueRow';

interface SharedSpotSheetProps {
  venues: readonly Venue[];
  gameIds: readonly string[];
  onOpen: (venue: Venue) => void;
  onClose: () => void;
}

/** The venues of a marker that no zoom parts, such as the floors of one building. */
const SharedSpotSheet = ({
  venues,
  gameIds,
  onOpen,
  onClose,
}: SharedSpotSheetProps) => {
  const {t} = useTranslation();
  const now = useNow();

  const handlePress = (venue: Venue): void => {
    onClose();
    onOpen(venue);
  };

  return (
    <Sheet
      title={t('venues.list.here', {count: venues.length})}
      onClose={onClose}>
      <View style={styles.rows}>
        {[...venues].sort(byName).map(venue => (
          <VenueRow
            key={venue.id}
            venue={venue}
            km={null}
            now={now}
            gameIds={gameIds}
            onPress={handlePress}
          />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({rows: {gap: 8}});

export default SharedSpotSheet;
