// @ts-check
import {API_URL, MAPBOX_TOKEN} from '@env';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {createBackendAdapter} from './services/adapters/BackendAdapter';
import {captureAdapter} from './services/adapters/CaptureAdapter';
import {connectivityAdapter} from './services/adapters/ConnectivityAdapter';
import {filePickingAdapter} from './services/adapters/FilePickingAdapter';
import {createImagePickingAdapter} from './services/adapters/ImagePickingAdapter';
import {languageAdapter} from './services/adapters/LanguageAdapter';
import {linkAdapter} from './services/adapters/LinkAdapter';
import {createMapAdapter} from './services/adapters/MapAdapter';
import {photoLibraryAdapter} from './services/adapters/PhotoLibraryAdapter';
import {positionAdapter} from './services/adapters/PositionAdapter';
import {splashAdapter} from './services/adapters/SplashAdapter';
import {cacheAdapter, storageAdapter} from './services/adapters/StorageAdapter';
import {createTokenAdapter} from './services/adapters/TokenAdapter';
import {vibrationAdapter} from './services/adapters/VibrationAdapter';
import {webViewAdapter} from './services/adapters/WebViewAdapter';

/** @type {import('./services/Services').Services} */
const services = {
  backend: createBackendAdapter(API_URL),
  storage: storageAdapter,
  cache: cacheAdapter,
  token: createTokenAdapter(storageAdapter),
  position: positionAdapter,
  map: createMapAdapter(MAPBOX_TOKEN),
  connectivity: connectivityAdapter,
  language: languageAdapter,
  photoLibrary: photoLibraryAdapter,
  imagePicking: createImagePickingAdapter(photoLibraryAdapter),
  capture: captureAdapter,
  filePicking: filePickingAdapter,
  links: linkAdapter,
  vibration: vibrationAdapter,
  splash: splashAdapter,
  webView: webViewAdapter,
};

const Beatroam = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Beatroam);
