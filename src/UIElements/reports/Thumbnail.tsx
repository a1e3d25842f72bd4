import {Image, StyleSheet, View, type DimensionValue} from 'react-native';
import {useThumbnailQuery} from '../../../features/reports/PicturesApi';
import {RADIUS} from '../../styles/Theme';
import {themedStyles} from '../../styles/ThemedStyles';
import Icon from '../Icon';

interface ThumbnailProps {
  imageKey: string;
  label: string;
  width: DimensionValue;
}

const Thumbnail = ({imageKey, label, width}: ThumbnailProps) => {
  const styles = useStyles();
  const {currentData: uri, isError} = useThumbnailQuery(imageKey);

  return (
    <View style={[styles.frame, {width}]}>
      {uri ? (
        <Image
          source={{uri}}
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'image-off-outline' : 'image-outline'} />
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.inset,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: theme.softBorder,
    overflow: 'hidden',
  },
}));

export default Thumbnail;
