import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {createMemoryServices} from './MemoryServices';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

// The bottom sheet's own complaints: it passes Reanimated dependency lists,
// and Jest has no native views for it to find.
const SHEET_WARNING = /Dependencies should only be used|scrollable node handle/;
const {warn} = console;
console.warn = (...parts) => SHEET_WARNING.test(parts[0]) || warn(...parts);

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

export const restartApp = services => {
  screen.unmount();
  return renderApp(services);
};

export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
};

export const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};
