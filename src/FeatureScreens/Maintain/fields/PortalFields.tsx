import without from 'lodash/without';
import {useTranslation} from 'react-i18next';
import {MAX_PORTALS} from '../../../../core/games/GameSchema';
import type {GameValues} from '../../../../features/maintain/forms/GameForm';
import type {SchemaForm} from '../../../Hooks/useSchemaForm';
import Button from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import FieldRow from '../../../UIElements/FieldRow';
import RoundButton from '../../../UIElements/RoundButton';
import EditorField from './EditorField';
import FieldGroup from './FieldGroup';

const ADDRESS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  placeholder: 'https://',
} as const;

interface PortalFieldsProps {
  form: SchemaForm<GameValues>;
}

const PortalFields = ({form}: PortalFieldsProps) => {
  const {t} = useTranslation();
  const portals = form.values.extraPortals;

  return (
    <FieldGroup icon="trophy-outline" title={t('maintain.groups.portals')}>
      <EditorField
        label={t('maintain.fields.portalUrl')}
        {...ADDRESS}
        {...form.bind('portalUrl')}
      />
      {portals.map((portal, at) => (
        <Card key={at}>
          <FieldRow
            button={
              <RoundButton
                look="bare"
                icon="trash-can-outline"
                label={t('maintain.portals.remove')}
                onPress={() =>
                  form.setFieldValue('extraPortals', without(portals, portal))
                }
              />
            }>
            <EditorField
              label={t('maintain.portals.label')}
              placeholder={t('maintain.portals.example')}
              {...form.bind(`extraPortals[${at}].label`)}
            />
          </FieldRow>
          <EditorField
            label={t('maintain.portals.url')}
            {...ADDRESS}
            {...form.bind(`extraPortals[${at}].url`)}
          />
        </Card>
      ))}
      {portals.length < MAX_PORTALS && (
        <Button
          small
          look="soft"
          icon="plus"
          label={t('maintain.portals.add')}
          onPress={() =>
            form.setFieldValue('extraPortals', [
              ...portals,
              {label: '', url: ''},
            ])
          }
        />
      )}
    </FieldGroup>
  );
};

export default PortalFields;
