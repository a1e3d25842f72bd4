import {useEffect, useState, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {Provider} from 'react-redux';
import {startStore} from '../../redux/startStore';
import type {AppStore} from '../../redux/store';
import {useServices} from './ServicesProvider';

interface StoreProviderProps {
  children: ReactNode;
}

/** Draws nothing, leaving the splash up, until the saved theme is known. */
const StoreProvider = ({children}: StoreProviderProps) => {
  const services = useServices();
  const {showBoundary} = useErrorBoundary();
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    startStore(services).then(setStore, showBoundary);
  }, [services, showBoundary]);

  return store && <Provider store={store}>{children}</Provider>;
};

export default StoreProvider;
