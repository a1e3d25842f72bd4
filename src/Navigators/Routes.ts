import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FeedKind} from '../../core/catalogue/Feed';
import type {HistoryEntry} from '../../core/history/History';
import type {DraftSubject} from '../../features/reports/OpenDraft';

export type TabRoutes = {
  Map: undefined;
  Songs: undefined;
  Scores: undefined;
  Tools: undefined;
  Me: undefined;
  Maintain: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  VenueDetail: {venueId: string};
  SongDetail: {songId: string};
  RatingCalculator: {songId: string; chartId: string} | undefined;
  QueueTimer: undefined;
  CreditCounter: undefined;
  SongPicker: undefined;
  SignIn: undefined;
  Favourites: undefined;
  ReportForm: DraftSubject | undefined;
  MyReports: undefined;
  ReportThread: {reportId: string};
  GameEditor: {gameId?: string};
  VenueEditor: {venueId?: string};
  MachineEditor: {venueId: string; machineId?: string};
  SongEditor: {songId?: string};
  RegionEditor: {region: string};
  Records: {kind: FeedKind | 'regions'};
  History: undefined;
  HistoryEntry: {entry: HistoryEntry};
  Import: undefined;
};

export const EDITORS = {
  games: 'GameEditor',
  venues: 'VenueEditor',
  songs: 'SongEditor',
} as const;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
