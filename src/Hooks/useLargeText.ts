import {useWindowDimensions} from 'react-native';

/** Whether the system's text size calls for stacking what is side by side. */
const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.25;

export default useLargeText;
