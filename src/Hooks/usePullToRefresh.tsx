import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import useBusy from './useBusy';
import useTheme from './useTheme';

/** A list's `refreshControl`, which spins until `refresh` settles. */
const usePullToRefresh = (
  refresh: () => unknown,
): ReactElement<RefreshControlProps> => {
  const {accent, raised} = useTheme();
  const [refreshing, handleRefresh] = useBusy(refresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={handleRefresh}
      tintColor={accent.solid}
      colors={[accent.solid]}
      progressBackgroundColor={raised}
    />
  );
};

export default usePullToRefresh;
