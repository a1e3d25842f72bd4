import {useTranslation} from 'react-i18next';
import {useHistoryInfiniteQuery} from '../../../features/maintain/HistoryApi';
import EmptyState from '../../UIElements/EmptyState';
import Page from '../../UIElements/Page';
import PushedHeader from '../../UIElements/PushedHeader';
import PagedList from './components/PagedList';
import EntryCard from './history/EntryCard';

const HistoryScreen = () => {
  const {t} = useTranslation();
  const history = useHistoryInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Page>
      <PushedHeader title={t('maintain.history.title')} />
      <PagedList
        source={history}
        keyOf={entry => entry.id}
        renderCard={entry => <EntryCard entry={entry} />}
        whenEmpty={
          <EmptyState
            icon="history"
            title={t('maintain.list.empty')}
            line={t('maintain.history.emptyLine')}
          />
        }
      />
    </Page>
  );
};

export default HistoryScreen;
