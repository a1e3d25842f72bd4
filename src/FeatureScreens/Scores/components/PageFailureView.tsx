import {useTranslation} from 'react-i18next';
import {themedStyles} from '../../../styles/ThemedStyles';
import EmptyState from '../../../UIElements/EmptyState';
import PageScroll from '../../../UIElements/PageScroll';

interface PageFailureViewProps {
  cause: string;
  onRetry: () => void;
}

const PageFailureView = ({cause, onRetry}: PageFailureViewProps) => {
  const {t} = useTranslation();
  return (
    <PageScroll style={useStyles().cover}>
      <EmptyState
        icon="web-off"
        tone="warning"
        title={t('scores.pageFailed')}
        line={cause}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </PageScroll>
  );
};

const useStyles = themedStyles(theme => ({
  cover: {backgroundColor: theme.page},
}));

export default PageFailureView;
