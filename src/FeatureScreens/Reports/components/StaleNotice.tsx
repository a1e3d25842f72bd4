import {refusalOf} from '../../../../features/api/ApiError';
import Banner from '../../../UIElements/Banner';
import OfflineBanner from '../../../UIElements/OfflineBanner';

interface StaleNoticeProps {
  /** What the latest try to renew the data failed with, if it did. */
  error: unknown;
}

/** Says why the saved data below it may be out of date. */
const StaleNotice = ({error}: StaleNoticeProps) => {
  const refusal = refusalOf(error);
  return refusal ? (
    <Banner tone="warning" text={refusal.message} />
  ) : (
    <OfflineBanner />
  );
};

export default StaleNotice;
