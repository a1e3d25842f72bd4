import {useTranslation} from 'react-i18next';
import {describeError, refusalOf} from '../../features/api/ApiError';
import useSay from '../Hooks/useSay';
import EmptyState from './EmptyState';

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
}

/** For a load that failed with nothing saved to show instead. */
const FailureView = ({error, onRetry}: FailureViewProps) => {
  const {t} = useTranslation();
  const say = useSay();
  return (
    <EmptyState
      icon={refusalOf(error) ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      line={say(describeError(error))}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
};

export default FailureView;
