import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {findByName} from '../../../../core/text/FindByName';
import {selectRegions} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import ListCard from '../../../UIElements/ListCard';
import Tag from '../../../UIElements/Tag';
import {KIND_ICONS} from '../RecordKinds';
import RecordList, {type SearchedProps} from './RecordList';

const RegionRecords = (props: SearchedProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  // After each save, the next one to fill is at the top.
  const regions = sortBy(
    useAppSelector(selectRegions),
    ({aliases}) => aliases.length > 0,
  );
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
          onPress={() => navigate('RegionEditor', {region: name})}>
          {!aliases.length && (
            <Tag
              tone="warning"
              icon="translate"
              label={t('maintain.regions.noAliases')}
            />
          )}
        </ListCard>
      )}
    />
  );
};

export default memo(RegionRecords);
