import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Place} from '../../../../core/venues/Venue';
import usePlaceSuggestions from '../../../Hooks/usePlaceSuggestions';
import Card from '../../../UIElements/Card';
import EmptyState from '../../../UIElements/EmptyState';
import FailureView from '../../../UIElements/FailureView';
import PageScroll from '../../../UIElements/PageScroll';
import SettingRow from '../../../UIElements/SettingRow';
import Skeleton from '../../../UIElements/Skeleton';

interface PlaceSuggestionsProps {
  query: string;
  /** The search key was pressed, which picks the best suggestion once it is known. */
  submitted: boolean;
  onPick: (place: Place) => void;
}

const PlaceSuggestions = ({
  query,
  submitted,
  onPick,
}: PlaceSuggestionsProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {places, current, error, retry} = usePlaceSuggestions(query);

  const best = submitted && current ? places?.[0] : undefined;
  const handleBest = useEffectEvent(onPick);
  useEffect(() => {
    if (best) {
      handleBest(best);
    }
  }, [best]);

  const renderPlace = (place: Place) => (
    <SettingRow
      key={place.venueId ?? place.label}
      icon={place.kind === 'region' ? 'map-outline' : 'map-marker-outline'}
      tone={place.kind === 'region' ? 'accent' : 'neutral'}
      title={place.label}
      line={place.kind === 'region' ? t('venues.search.region') : place.detail}
      onPress={() => onPick(place)}
    />
  );

  return (
    <PageScroll testID="suggestions">
      {error ? (
        <FailureView error={error} onRetry={retry} />
      ) : places?.length ? (
        <Card flush>{places.map(renderPlace)}</Card>
      ) : current ? (
        // At the top, clear of the keyboard.
        <View aria-live="polite">
          <EmptyState
            icon="magnify"
            title={t('venues.search.nothingTitle')}
            line={t('venues.search.nothingLine')}
            action={{
              icon: 'map-marker-plus-outline',
              label: t('venues.list.reportMissing'),
              onPress: () => navigate('ReportForm', {category: 'venue'}),
            }}
          />
        </View>
      ) : (
        <Skeleton rows={3} />
      )}
    </PageScroll>
  );
};

export default PlaceSuggestions;
