import type {StyleProp, ViewStyle} from 'react-native';
import {refusalOf} from '../../../../features/api/ApiError';
import Banner from '../../../UIElements/Banner';
import OfflineBanner from '../../../UIElements/OfflineBanner';

interface StaleNoticeProps {
  /** What the latest try to renew the data failed with, if it did. */
  error: unknown;
  style?: StyleProp<ViewStyle>;
}

/** Says why the saved data below it may be out of date. */
const StaleNotice = ({error, style}: StaleNoticeProps) => {
  const refusal = refusalOf(error);
  return refusal ? (
    <Banner tone="warning" text={refusal.message} style={style} />
  ) : (
    <OfflineBanner style={style} />
  );
};

export default StaleNotice;
