import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {refreshAll} from '../../features/device/DeviceThunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import useBusy from '../Hooks/useBusy';
import Banner from './Banner';
import RoundButton from './RoundButton';

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Goes above saved data. Draws nothing while the server is in reach. */
const OfflineBanner = ({style}: OfflineBannerProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const reach = useAppSelector(state => state.device.reach);
  const [retrying, handleRetry] = useBusy(() => dispatch(refreshAll()));

  return reach === 'online' ? null : (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      text={t(reach === 'timeout' ? 'common.slow' : 'common.offline')}
      style={style}>
      <RoundButton
        look="bare"
        icon="refresh"
        label={t('common.retry')}
        disabled={retrying}
        onPress={handleRetry}
      />
    </Banner>
  );
};

export default OfflineBanner;
