import partition from 'lodash/partition';
import xor from 'lodash/xor';
import {memo, useCallback, useLayoutEffect, useRef, useState} from 'react';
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

interface GameChipProps {
  game: Game;
  active: boolean;
  onTap: (gameId: string) => void;
}

const GameChip = memo(({game, active, onTap}: GameChipProps) => (
  <FilterChip
    label={game.name}
    dot={game.color}
    active={active}
    onPress={() => onTap(game.id)}
  />
));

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

  const toggle = (gameId: string): void => {
    const result = xor(chosen, [gameId]);
    setTapped({result, leading});
    onChange(result);
  };
  // One handler for good, so that a tap draws one chip again and not dozens.
  const latest = useRef(toggle);
  useLayoutEffect(() => {
    latest.current = toggle;
  });
  const handleTap = useCallback((id: string) => latest.current(id), []);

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
          <GameChip
            key={game.id}
            game={game}
            active={chosen.includes(game.id)}
            onTap={handleTap}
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
