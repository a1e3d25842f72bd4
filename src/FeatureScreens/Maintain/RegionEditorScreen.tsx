import {useTranslation} from 'react-i18next';
import {regionForm} from '../../../features/maintain/forms/RegionForm';
import {selectRegions} from '../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../Navigators/Routes';
import Banner from '../../UIElements/Banner';
import RecordEditor from './editor/RecordEditor';
import EditorField from './fields/EditorField';
import ListField from './fields/ListField';
import useFacts from './useFacts';

const RegionEditorScreen = ({route}: ScreenProps<'RegionEditor'>) => {
  const {t} = useTranslation();
  const facts = useFacts();
  const regions = useAppSelector(selectRegions);
  const {region} = route.params;

  return (
    <RecordEditor
      kind={regionForm}
      title={t('maintain.edit.region')}
      select={state => selectRegions(state).find(({id}) => id === region)}
      warn={({name}) =>
        name !== region && regions.some(({id}) => id === name)
          ? t('maintain.twin.region', {name})
          : undefined
      }
      describe={facts.region}>
      {(form, stored) => (
        <>
          {stored && (
            <Banner
              tone="accent"
              text={t('maintain.hints.region', {count: stored.venueCount})}
            />
          )}
          <EditorField
            label={t('maintain.fields.name')}
            {...form.bind('name')}
          />
          <ListField
            form={form}
            path="aliases"
            label={t('maintain.fields.aliases')}
            hint={t('maintain.regions.aliasesHint')}
          />
        </>
      )}
    </RecordEditor>
  );
};

export default RegionEditorScreen;
