import {useTranslation} from 'react-i18next';
import {selectGamesByReach} from '../../../../features/venues/VenueSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import ChipStrip from '../../../UIElements/ChipStrip';
import FilterChip from '../../../UIElements/FilterChip';
import GameChips from '../../../UIElements/GameChips';
import type {VenueFilter} from '../useVenueFilter';

interface VenueFilterBarProps {
  filter: VenueFilter;
  /** The searched region, which gets a chip. */
  region: string | null;
}

const VenueFilterBar = ({filter, region}: VenueFilterBarProps) => {
  const {t} = useTranslation();
  const games = useAppSelector(selectGamesByReach);
  return (
    // The key scrolls the strip back to a new region's chip.
    <ChipStrip key={region}>
      {region !== null && (
        <FilterChip
          icon="map-outline"
          label={t('venues.search.onlyRegion', {region})}
          active={filter.region === region}
          onPress={() => filter.narrow({region: filter.region ? null : region})}
        />
      )}
      <FilterChip
        icon="clock-outline"
        label={t('venues.hours.open')}
        active={filter.openNow}
        onPress={() => filter.narrow({openNow: !filter.openNow})}
      />
      <GameChips
        games={games}
        chosen={filter.gameIds}
        onChange={filter.chooseGames}
      />
    </ChipStrip>
  );
};

export default VenueFilterBar;
