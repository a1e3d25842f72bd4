import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  erase(): Promise<void>;
}

/** Android's SiteDataModule.kt. Null on iOS. */
export default TurboModuleRegistry.get<Spec>('SiteData');
