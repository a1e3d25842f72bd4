import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Services} from './services/Services';
import RootStack from './src/Navigators/RootStack';
import CrashView from './src/Providers/CrashView';
import LanguageProvider from './src/Providers/LanguageProvider';
import ServicesProvider from './src/Providers/ServicesProvider';
import StoreProvider from './src/Providers/StoreProvider';
import ThemeProvider from './src/Providers/ThemeProvider';
import ToastHost from './src/UIElements/ToastHost';

interface AppProps {
  services: Services;
}

const App = ({services}: AppProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider value={services}>
        <ErrorBoundary FallbackComponent={CrashView}>
          <StoreProvider>
            <LanguageProvider>
              <ThemeProvider>
                <RootStack />
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </StoreProvider>
        </ErrorBoundary>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
