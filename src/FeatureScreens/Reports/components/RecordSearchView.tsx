import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {ReportCategory} from '../../../../core/reports/Report';
import {TARGET_KINDS} from '../../../../core/reports/ReportTarget';
import {nearestVenues} from '../../../../core/venues/Nearest';
import type {Venue} from '../../../../core/venues/Venue';
import {
  selectGamesById,
  selectVenues,
  selectVenuesById,
} from '../../../../features/catalogue/CatalogueSelectors';
import type {LinkedRecord} from '../../../../features/reports/LinkedRecord';
import {selectOrigin} from '../../../../features/venues/OriginSlice';
import {useAppSelector} from '../../../../redux/hooks';
import usePlaceSuggestions from '../../../Hooks/usePlaceSuggestions';
import useSongSearch from '../../../Hooks/useSongSearch';
import {songTitle} from '../../../Translations/SongTitle';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import SearchBox from '../../../UIElements/SearchBox';
import SettingRow from '../../../UIElements/SettingRow';
import Skeleton from '../../../UIElements/Skeleton';

const MAX_SONGS = 15;

/** The nearest venues until something is typed; undefined while that is looked up. */
const useFoundVenues = (
  query: string,
  wanted: boolean,
): Venue[] | undefined => {
  const venues = useAppSelector(selectVenues);
  const venuesById = useAppSelector(selectVenuesById);
  const origin = useAppSelector(selectOrigin);
  const asked = wanted ? query.trim() : '';
  const {places, error} = usePlaceSuggestions(asked);
  const nearest = useMemo(
    () => (wanted && origin ? nearestVenues(venues, origin, []) : []),
    [origin, venues, wanted],
  );
  return asked && !error
    ? places?.flatMap(({venueId = ''}) => venuesById.get(venueId) ?? [])
    : nearest.map(({venue}) => venue);
};

interface RecordSearchViewProps {
  category: ReportCategory;
  onChoose: (record: LinkedRecord) => void;
}

const RecordSearchView = ({category, onChoose}: RecordSearchViewProps) => {
  const {t} = useTranslation();
  const games = useAppSelector(selectGamesById);
  const [query, setQuery] = useState('');
  const kinds = TARGET_KINDS[category];
  const venues = useFoundVenues(query, kinds.includes('venue'));
  const songs = useSongSearch(kinds.includes('song') ? query : '');

  return (
    <>
      <SearchBox
        label={t(`reports.form.searchLink.${category}`)}
        autoFocus={!venues?.length}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {venues?.length || songs?.length ? (
          <Card flush>
            {venues?.map(venue => (
              <SettingRow
                key={venue.id}
                icon={CATEGORY_ICONS.venue}
                title={venue.name}
                line={venue.address}
                onPress={() => onChoose({venue})}
              />
            ))}
            {songs?.slice(0, MAX_SONGS).map(song => (
              <SettingRow
                key={song.id}
                icon={CATEGORY_ICONS.song}
                title={songTitle(song, t)}
                line={games.get(song.gameId)?.name}
                onPress={() => onChoose({song})}
              />
            ))}
          </Card>
        ) : venues && songs ? (
          <Label muted centered>
            {t(query.trim() ? 'common.noMatch' : 'reports.form.typeName')}
          </Label>
        ) : (
          <Skeleton rows={3} />
        )}
      </ScrollView>
    </>
  );
};

export default RecordSearchView;
