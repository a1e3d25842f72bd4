import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../core/venues/Venue';
import usePlaceSuggestions from '../../../Hooks/usePlaceSuggestions';
import Card from '../../../UIElements/Card';
import FailureView from '../../../UIElements/FailureView';
import Label from '../../../UIElements/Label';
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
        <Card>
          <Label muted role="alert">
            {t('venues.search.nothing')}
          </Label>
        </Card>
      ) : (
        <Skeleton rows={3} />
      )}
    </PageScroll>
  );
};

export default PlaceSuggestions;
