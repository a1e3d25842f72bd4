import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {createMemoryServices} from './MemoryServices';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Lets that much of the fake clock pass. */
export const settle = (ms = 100) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

export const renderApp = async (overrides = {}) => {
  const services = createMemoryServices(overrides);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await settle();
  await settle();
  return services;
};

export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
};
