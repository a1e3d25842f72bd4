import {View} from 'react-native';

/**
 * Draws nothing. Tests read `camera` and `shape` from the props of the view
 * with the test id `map`, and fire its `move`, `press` and `status` events.
 */
export const memoryMap = {View: props => <View testID="map" {...props} />};
