import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectRegions} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import Card from '../../../UIElements/Card';
import SettingRow from '../../../UIElements/SettingRow';

/** Shows while a traveller could search a region in their own language and find nothing. */
const RegionReminder = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const count = useAppSelector(selectRegions).filter(
    ({aliases}) => !aliases.length,
  ).length;

  return count ? (
    <Card flush style={styles.card}>
      <SettingRow
        icon="translate"
        tone="warning"
        title={t('maintain.regions.lacking', {count})}
        onPress={() => navigate('Records', {kind: 'regions'})}
      />
    </Card>
  ) : null;
};

const styles = StyleSheet.create({card: {marginTop: 8}});

export default RegionReminder;
