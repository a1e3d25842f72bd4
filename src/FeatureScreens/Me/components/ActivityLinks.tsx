import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectFavouriteIds} from '../../../../features/favourites/FavouritesSlice';
import {selectHasNews} from '../../../../features/reports/SeenReportsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import useSentReports from '../../../Hooks/useSentReports';
import Card from '../../../UIElements/Card';
import SettingRow from '../../../UIElements/SettingRow';
import Tag from '../../../UIElements/Tag';

const FRESH_SECONDS = 30;

const ActivityLinks = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const favourites = useAppSelector(selectFavouriteIds).length;
  const {reports} = useSentReports(focused && FRESH_SECONDS);
  const count = useAppSelector(
    state => reports?.filter(report => selectHasNews(state, report)).length,
  );

  return (
    <Card flush>
      <SettingRow
        icon="heart-outline"
        title={t('favourites.title')}
        value={favourites ? String(favourites) : undefined}
        onPress={() => navigation.navigate('Favourites')}
      />
      <SettingRow
        icon="message-text-outline"
        title={t('reports.list.title')}
        onPress={() => navigation.navigate('MyReports')}>
        {!!count && (
          <Tag tone="accent" label={t('reports.list.updatedCount', {count})} />
        )}
      </SettingRow>
      <SettingRow
        icon="flag-outline"
        title={t('reports.report')}
        onPress={() => navigation.navigate('ReportForm')}
      />
    </Card>
  );
};

export default ActivityLinks;
