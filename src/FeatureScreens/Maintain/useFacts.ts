import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {FeedKind, FeedRecords} from '../../../core/catalogue/Feed';
import type {Fact} from '../../../core/editing/Facts';
import type {Game} from '../../../core/games/Game';
import {FORMULA_NAMES, isFormulaId} from '../../../core/rating/Formulas';
import type {Machine} from '../../../core/venues/Venue';
import type {RegionInput} from '../../../core/venues/VenueSchema';
import {selectGamesById} from '../../../features/catalogue/CatalogueSelectors';
import {
  gameForm,
  type GameValues,
} from '../../../features/maintain/forms/GameForm';
import {
  machineForm,
  type MachineValues,
} from '../../../features/maintain/forms/MachineForm';
import {
  songForm,
  type ChartValues,
  type SongValues,
} from '../../../features/maintain/forms/SongForm';
import {
  tidyWeek,
  venueForm,
  type VenueValues,
  type Week,
} from '../../../features/maintain/forms/VenueForm';
import {useAppSelector} from '../../../redux/hooks';
import useHoursWords from '../../Hooks/useHoursWords';
import type words from '../../Translations/en/maintain';

interface Describers {
  game: (values: GameValues) => Fact[];
  venue: (values: VenueValues) => Fact[];
  machine: (values: MachineValues) => Fact[];
  song: (values: SongValues) => Fact[];
  region: (values: RegionInput) => Fact[];
  /** A record as a feed carries it; a venue with its machines. */
  record: (record: FeedRecords[FeedKind]) => Fact[];
}

type FieldName = keyof typeof words.fields;

const inLine = (parts: string[]): string => parts.filter(Boolean).join(' · ');

const describers = (
  t: TFunction,
  games: ReadonlyMap<string, Game>,
  wordWeek: (week: Week) => string[],
): Describers => {
  const gameName = (id: string): string =>
    games.get(id)?.name ?? t('venues.detail.unknownGame');

  const facts = (
    fields: Partial<Record<FieldName, string | string[]>>,
    key = '',
  ): Fact[] =>
    Object.entries(fields).map(([name, lines]) => ({
      key: name + key,
      label: t(`maintain.fields.${name as FieldName}`),
      value: [lines].flat().filter(Boolean).join('\n'),
    }));

  const game: Describers['game'] = ({ratingFormula, extraPortals, ...plain}) =>
    facts({
      ...plain,
      extraPortals: extraPortals.map(({label, url}) => inLine([label, url])),
      ratingFormula: isFormulaId(ratingFormula)
        ? FORMULA_NAMES[ratingFormula]
        : ratingFormula,
    });

  const venue: Describers['venue'] = values => {
    const {position, hours, unreadHours, hoursNote, timeZone, ...plain} =
      values;
    const [lat, lon, datum] = position;
    return facts({
      ...plain,
      position: inLine([`${lat}, ${lon}`, datum === 'gcj02' ? 'GCJ-02' : '']),
      hours: unreadHours || wordWeek(tidyWeek(hours)),
      hoursNote,
      timeZone,
    });
  };

  const machine: Describers['machine'] = values =>
    facts({
      ...values,
      gameId: gameName(values.gameId),
      count: t('venues.detail.times', {number: values.count}),
      queueMode:
        values.queueMode === 'unknown'
          ? ''
          : t(`venues.queueModes.${values.queueMode}`),
      condition:
        values.condition === 'unknown'
          ? ''
          : t(`venues.conditions.${values.condition}`),
    });

  const machineFact = (part: Machine): Fact => {
    const said = machine(machineForm.toValues(part));
    return {
      key: part.id,
      label: t('maintain.fields.machine'),
      value: inLine(said.map(fact => fact.value)),
      parts: said.map(({key, label, value}) => ({
        key: key + part.id,
        label: inLine([
          `${gameName(part.gameId)} ${part.version}`.trim(),
          label,
        ]),
        value,
      })),
    };
  };

  const chartLine = (chart: ChartValues): string => {
    const {difficulty, level, constant, notes, addedAt} = chart;
    return inLine([
      `${difficulty} ${level}`,
      ...facts({constant, notes, addedAt}).map(
        ({label, value}) => value && t('maintain.fact', {label, value}),
      ),
    ]);
  };

  const song: Describers['song'] = ({charts, ...plain}) => [
    ...facts({...plain, gameId: gameName(plain.gameId)}),
    ...charts.flatMap(chart => facts({chart: chartLine(chart)}, chart.key)),
  ];

  const record: Describers['record'] = item => {
    if ('charts' in item) {
      return song(songForm.toValues(item));
    }
    if (!('machines' in item)) {
      return game(gameForm.toValues(item));
    }
    return [
      ...venue(venueForm.toValues(item)),
      ...facts({regionAliases: item.regionAliases}),
      ...item.machines.map(machineFact),
    ];
  };

  return {game, venue, machine, song, region: values => facts(values), record};
};

/** Puts forms and records into words, for a conflict and for History alike. */
const useFacts = (): Describers => {
  const {t} = useTranslation();
  const games = useAppSelector(selectGamesById);
  return describers(t, games, useHoursWords().week);
};

export default useFacts;
