import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePictureQuery} from '../../../../features/reports/PicturesApi';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import FailureView from '../../../UIElements/FailureView';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import ZoomableImage from './ZoomableImage';

interface ImageViewerProps {
  imageKeys: string[];
  index: number;
  onShow: (index: number) => void;
  onClose: () => void;
}

const ImageViewer = ({imageKeys, index, onShow, onClose}: ImageViewerProps) => {
  const {t} = useTranslation();
  const {accent} = useTheme();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const focused = useIsFocused();
  const {currentData, error, isError, refetch} = usePictureQuery(
    imageKeys[index],
  );
  const total = imageKeys.length;
  const label = t('reports.picture', {number: index + 1, total});

  return (
    <Modal
      visible={focused}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={styles.bar}>
          <Label variant="barTitle" role="heading">
            {label}
          </Label>
          <RoundButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View style={styles.stage}>
          {currentData ? (
            <ZoomableImage key={index} uri={currentData} label={label} />
          ) : isError ? (
            <FailureView error={error} onRetry={refetch} />
          ) : (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={accent.solid}
            />
          )}
        </View>
        {total > 1 && (
          <View style={styles.bar}>
            <RoundButton
              large
              icon="chevron-left"
              label={t('reports.thread.previous')}
              onPress={() => onShow((index + total - 1) % total)}
            />
            <RoundButton
              large
              icon="chevron-right"
              label={t('reports.thread.next')}
              onPress={() => onShow((index + 1) % total)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = themedStyles(theme => ({
  viewer: {flex: 1, backgroundColor: theme.page},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.between,
  },
  stage: {flex: 1, justifyContent: 'center'},
}));

export default ImageViewer;
