import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import type {Song} from '../../../../../core/songs/Song';
import {songSchema} from '../../../../../core/songs/SongSchema';
import {dayOrderOf, readDate} from '../../../../../core/text/TypedDate';
import {readDecimal} from '../../../../../core/text/TypedNumber';
import {validate} from '../../../../../core/validation/Validate';
import type {ChartDraft, SongDraft} from '../../catalogue/Drafts';
import type {ExportRow} from '../files/Columns';
import {readList, writeList} from '../files/ListCell';
import {
  fromCells,
  fromSchema,
  NOTHING,
  type CellReader,
} from '../plan/CellReaders';
import {planRecords, type Plan} from '../plan/Plan';
import type {PlanInput} from '../plan/Rules';
import {chartRules} from './ChartRules';
import {gameCell} from './GameRows';
import {songKeys} from './SongKeys';

type SongFields = SongDraft & {unreadBpm: boolean};

const NEW_SONG: SongDraft = {
  gameId: '',
  title: '',
  artist: '',
  genre: '',
  reading: null,
  aliases: [],
  addedAt: null,
  bpm: null,
  bpmMin: null,
  charts: [],
};

// `130-200`, perhaps with its main tempo: `130-200 (170)`, `170 (130-200)`.
const BPM_RANGE =
  /^(?:[\d.,]+ ?\()?([\d.,]+) ?[-~〜–—−] ?([\d.,]+)(?:\)| ?\([\d.,]+\))?$/;

// No song has under ten beats a minute, so `1,000` is a thousand.
const THOUSANDS_MARK = /(?<=(?:^|[^\d.,])[1-9])[.,](?=\d{3}(?!\d))/g;

const tempoSchema = songSchema.pick(['bpm', 'bpmMin']);

const bpmCell = (): CellReader<SongFields> =>
  fromCells(['bpm'], typed => {
    const text = typed
      .normalize('NFKC')
      .replace(/bpm/i, '')
      .replace(THOUSANDS_MARK, '')
      .trim();
    if (!text) {
      return NOTHING;
    }
    const ends = BPM_RANGE.exec(text)?.slice(1) ?? [text];
    const [bpm, bpmMin = null] = orderBy(ends, readDecimal, 'desc');
    const tempo = validate(tempoSchema, {bpm, bpmMin});
    return tempo.ok ? tempo : {ok: true, value: {unreadBpm: true}};
  });

const earliest = (charts: ChartDraft[]): string | null =>
  min(charts.flatMap(chart => chart.addedAt ?? [])) ?? null;

/** The earliest of the charts' dates, once a file has changed any of them. */
const dateOf = (charts: ChartDraft[], stored = NEW_SONG): string | null => {
  const changed = charts.some(
    (chart, index) => chart.addedAt !== (stored.charts[index]?.addedAt ?? null),
  );
  const dates = charts.flatMap(
    (chart, index) =>
      chart.addedAt ?? (stored.charts[index] && stored.addedAt) ?? [],
  );
  return changed ? (min(dates) ?? null) : stored.addedAt;
};

/** When a song's date moves, the charts that fell back on it keep theirs. */
const withOwnDates = (charts: ChartDraft[], stored = NEW_SONG): ChartDraft[] =>
  charts.map((chart, index) =>
    stored.charts[index] && !chart.addedAt
      ? {...chart, addedAt: stored.addedAt}
      : chart,
  );

export const planSongs = (input: PlanInput<SongDraft>): Plan<SongDraft> => {
  const {rows, findings} = input;
  const order = dayOrderOf(
    new Set(rows.flatMap(row => [row.added_at, row.song_added_at])),
  );
  const toDate = (text: string): string => readDate(text, order) ?? text;
  const {keyOf, check} = songKeys(input);
  return planRecords<SongDraft, SongFields, ChartDraft>(
    'songs',
    {
      readers: [
        gameCell(input.games),
        fromSchema(songSchema, 'title'),
        fromSchema(songSchema, 'artist'),
        fromSchema(songSchema, 'genre'),
        fromSchema(songSchema, 'reading'),
        fromSchema(songSchema, 'aliases', readList),
        fromSchema(songSchema, 'addedAt', toDate, 'song_added_at'),
        bpmCell(),
        check,
      ],
      keyFields: ['gameId', 'title', 'artist'],
      keyOf,
      apply: ({unreadBpm: _unread, ...fields}, stored = NEW_SONG) => ({
        ...stored,
        ...fields,
      }),
      parts: chartRules(input, toDate),
      finish: (draft, {row, fields}, charts, stored) => {
        const addedAt = fields.addedAt ?? dateOf(charts, stored);
        const moved = !fields.addedAt && addedAt !== stored?.addedAt;
        if (stored && stored.id !== row.id && !stored.artist !== !row.artist) {
          findings.assume('byTitle', row);
        }
        if (!stored && !addedAt) {
          findings.assume('undated', row);
        }
        if (fields.unreadBpm && !fields.bpm) {
          findings.assume('unreadBpm', row);
        }
        if (typeof fields.bpmMin === 'number') {
          findings.assume('bpmRange', row);
        }
        return {
          ...draft,
          addedAt,
          charts: moved ? withOwnDates(charts, stored) : charts,
        };
      },
    },
    input,
  );
};

export const songRows = (
  song: Song,
  gameNames: Map<string, string>,
): ExportRow[] => {
  const own: ExportRow = {
    game: gameNames.get(song.gameId),
    title: song.title,
    artist: song.artist,
    genre: song.genre,
    reading: song.reading,
    aliases: writeList(song.aliases),
    bpm: song.bpmMin === null ? song.bpm : `${song.bpmMin}~${song.bpm}`,
    song_added_at: song.addedAt === earliest(song.charts) ? null : song.addedAt,
    id: song.id,
    revision: song.revision,
  };
  return song.charts.map(chart => ({
    ...own,
    added_at: chart.addedAt,
    difficulty: chart.difficulty,
    level: chart.level,
    constant: chart.constant,
    notes: chart.notes,
    chart_id: chart.id,
  }));
};
