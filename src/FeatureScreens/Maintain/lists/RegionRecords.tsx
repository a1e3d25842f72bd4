import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {findByName} from '../../../../core/text/FindByName';
import {selectRegions} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import ListCard from '../../../UIElements/ListCard';
import {KIND_ICONS} from '../RecordKinds';
import RecordList, {type SearchedProps} from './RecordList';

const RegionRecords = (props: SearchedProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const regions = useAppSelector(selectRegions);
  return (
    <RecordList
      {...props}
      items={findByName(regions, props.query)}
      renderCard={({name, aliases, venueCount: count}) => (
        <ListCard
          icon={KIND_ICONS.regions}
          title={name}
          meta={[t('maintain.list.venueCount', {count}), ...aliases].join(
            ' · ',
          )}
          onPress={() => navigate('RegionEditor', {region: name})}
        />
      )}
    />
  );
};

export default memo(RegionRecords);
