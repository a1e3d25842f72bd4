import type {FeedKind} from '../../../../../core/catalogue/Feed';

// prettier-ignore
const COLUMNS = {
  games: [
    'name', 'color', 'portal_url', 'extra_portals', 'difficulties',
    'rating_formula', 'id', 'revision',
  ],
  venues: [
    'name', 'address', 'region', 'lat', 'lon', 'aliases', 'region_aliases',
    'hours', 'hours_note', 'time_zone', 'game', 'version', 'count',
    'queue_mode', 'price', 'condition', 'note', 'id', 'revision', 'machine_id',
  ],
  songs: [
    'game', 'title', 'artist', 'genre', 'reading', 'aliases', 'added_at', 'bpm',
    'difficulty', 'level', 'constant', 'notes', 'song_added_at', 'id',
    'revision', 'chart_id',
  ],
} as const;

export type Column = (typeof COLUMNS)[FeedKind][number];

/** A file's row: the trimmed text of its kind's columns, `''` where empty. */
export type Row = Record<Column, string> & {line: number};

export type ExportRow = Partial<Record<Column, string | number | null>>;

interface Layout {
  columns: readonly Column[];
  required: readonly Column[];
  /** Holds the id of a machine or chart. */
  partId?: Column;
}

export const LAYOUTS: Record<FeedKind, Layout> = {
  games: {columns: COLUMNS.games, required: ['name']},
  venues: {
    columns: COLUMNS.venues,
    required: ['name', 'address', 'lat', 'lon'],
    partId: 'machine_id',
  },
  songs: {
    columns: COLUMNS.songs,
    required: ['game', 'title', 'difficulty', 'level'],
    partId: 'chart_id',
  },
};

const GAME_NAMES = [
  'game name',
  'game title',
  'ゲーム',
  'ゲーム名',
  '機種',
  '機種名',
];

const OTHER_NAMES: Partial<Record<Column, string[]>> = {
  name: [
    'venue',
    'venue name',
    'arcade',
    'store name',
    '店舗名',
    '店名',
    '名前',
  ],
  color: ['colour'],
  portal_url: ['portal'],
  difficulties: ['difficulty names'],
  rating_formula: ['formula'],
  address: ['street address', '住所', '所在地'],
  region: ['prefecture', 'area', '都道府県', '地域'],
  lat: ['latitude', '緯度'],
  lon: ['longitude', 'lng', 'long', '経度'],
  aliases: ['alias', '別名'],
  hours: ['opening hours', 'business hours', '営業時間'],
  time_zone: ['tz'],
  game: GAME_NAMES,
  version: ['バージョン'],
  count: ['machine count', 'quantity', 'qty', 'cabinets', '台数'],
  queue_mode: ['queue'],
  price: ['料金'],
  note: ['notes', 'comment', '備考'],
  title: [
    'song title',
    'song name',
    'song',
    'name',
    '曲名',
    '楽曲名',
    'タイトル',
  ],
  artist: ['artist name', 'アーティスト', 'アーティスト名'],
  genre: ['category', 'ジャンル'],
  reading: ['読み'],
  added_at: ['added', 'date added', 'release date', 'date', '追加日', '配信日'],
  bpm: ['tempo'],
  difficulty: ['diff', '難易度'],
  level: ['lv', 'lvl', 'レベル'],
  constant: ['chart constant', 'const', 'internal level', '譜面定数', '定数'],
  notes: ['note count', 'ノーツ数'],
};

/** The headers that a column goes by; the first that a file has wins. */
export const headersOf = (column: Column, kind: FeedKind): string[] =>
  kind === 'games' && column === 'name'
    ? [column, 'game', ...GAME_NAMES, '名前']
    : [column, ...(OTHER_NAMES[column] ?? [])];
