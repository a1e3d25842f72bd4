import type {BackendService} from './BackendService';
import type {CaptureService} from './CaptureService';
import type {ConnectivityService} from './ConnectivityService';
import type {FilePickingService} from './FilePickingService';
import type {ImagePickingService} from './ImagePickingService';
import type {LanguageService} from './LanguageService';
import type {LinkService} from './LinkService';
import type {MapService} from './MapService';
import type {PhotoLibraryService} from './PhotoLibraryService';
import type {PositionService} from './PositionService';
import type {SplashService} from './SplashService';
import type {StorageService} from './StorageService';
import type {TokenService} from './TokenService';
import type {VibrationService} from './VibrationService';
import type {WebViewService} from './WebViewService';

/** Everything outside the app. An entry point builds it and hands it to App. */
export interface Services {
  backend: BackendService;
  /** What the player made: preferences, tool state, drafts. */
  storage: StorageService;
  /** What can be fetched again: the catalogue and thumbnails. */
  cache: StorageService;
  token: TokenService;
  position: PositionService;
  map: MapService;
  connectivity: ConnectivityService;
  language: LanguageService;
  photoLibrary: PhotoLibraryService;
  imagePicking: ImagePickingService;
  capture: CaptureService;
  filePicking: FilePickingService;
  links: LinkService;
  vibration: VibrationService;
  splash: SplashService;
  webView: WebViewService;
}
