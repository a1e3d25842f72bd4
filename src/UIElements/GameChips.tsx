import partition from 'lodash/partition';
import xor from 'lodash/xor';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Game} from '../../core/games/Game';
import FilterChip from './FilterChip';
import OptionSheet from './OptionSheet';
import {gameOption} from './RecordOptions';

interface GameChipsProps {
  games: readonly Game[];
  chosen: readonly string[];
  /** Only the chip that opens the list, for a strip with other filters. */
  compact?: boolean;
  onChange: (gameIds: string[]) => void;
}

/** The game filter, for a ChipStrip: a chip that opens the list, then one for each game. */
const GameChips = ({games, chosen, compact, onChange}: GameChipsProps) => {
  const {t} = useTranslation();
  const [listing, setListing] = useState(false);
  // Chosen games lead, but a tapped chip never moves from under the thumb.
  const [tapped, setTapped] = useState({result: chosen, leading: chosen});
  const leading = xor(tapped.result, chosen).length ? chosen : tapped.leading;
  const sole =
    compact && chosen.length === 1
      ? games.find(game => game.id === chosen[0])
      : undefined;

  const handleTap = (gameId: string): void => {
    const result = xor(chosen, [gameId]);
    setTapped({result, leading});
    onChange(result);
  };

  return games.length === 0 ? null : (
    <>
      <FilterChip
        role="button"
        label={
          sole?.name ??
          (chosen.length
            ? t('venues.gameCount', {count: chosen.length})
            : t('venues.allGames'))
        }
        dot={sole?.color}
        trailingIcon="chevron-down"
        active={chosen.length > 0}
        onPress={() => setListing(true)}
      />
      {partition(compact ? [] : games, game => leading.includes(game.id))
        .flat()
        .map(game => (
          <FilterChip
            key={game.id}
            label={game.name}
            dot={game.color}
            active={chosen.includes(game.id)}
            onPress={() => handleTap(game.id)}
          />
        ))}
      {listing && (
        <OptionSheet
          multiple
          title={t('venues.games')}
          options={games.map(gameOption)}
          chosen={chosen}
          onChange={onChange}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
};

export default memo(GameChips);
