import {useTranslation} from 'react-i18next';
import type {Datum} from '../../../../core/venues/Datum';
import SwitchField from './SwitchField';

interface DatumFieldProps {
  value: Datum | undefined;
  onChange: (datum: Datum) => void;
}

const DatumField = ({value, onChange}: DatumFieldProps) => {
  const {t} = useTranslation();
  return (
    <SwitchField
      label={t('maintain.position.gcj')}
      hint={t('maintain.position.gcjLine')}
      on={value === 'gcj02'}
      onChange={on => onChange(on ? 'gcj02' : 'wgs84')}
    />
  );
};

export default DatumField;
