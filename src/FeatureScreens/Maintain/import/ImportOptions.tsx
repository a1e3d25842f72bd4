import {useTranslation} from 'react-i18next';
import {FEED_KINDS} from '../../../../core/catalogue/Feed';
import {choose} from '../../../../features/maintain/ImportThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import ChoiceGrid from '../../../UIElements/ChoiceGrid';
import FieldFrame from '../../../UIElements/FieldFrame';
import DatumField from '../fields/DatumField';
import PickerField from '../fields/PickerField';
import {KIND_ICONS} from '../RecordKinds';

const ENCODINGS = [
  {value: '', label: 'UTF-8'},
  {value: 'shift_jis', label: 'Shift JIS', aside: '日本語'},
  {value: 'gbk', label: 'GBK', aside: '简体中文'},
  {value: 'big5', label: 'Big5', aside: '繁體中文'},
  {value: 'euc-kr', label: 'EUC-KR', aside: '한국어'},
  {value: 'windows-1252', label: 'Windows-1252'},
  {value: 'utf-16', label: 'UTF-16'},
];

/** How the file is to be read. */
const ImportOptions = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const choices = useAppSelector(state => state.fileImport.choices);
  const label = t('maintain.import.kind');

  return (
    <>
      <FieldFrame
        label={label}
        hint={t(`maintain.import.layouts.${choices.kind}`)}>
        <ChoiceGrid
          label={label}
          choices={FEED_KINDS.map(value => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`maintain.kinds.${value}`),
          }))}
          chosen={choices.kind}
          onChoose={kind => dispatch(choose({kind}))}
        />
      </FieldFrame>
      <PickerField
        label={t('maintain.import.encoding')}
        hint={t('maintain.import.encodingHint')}
        options={ENCODINGS}
        value={choices.encoding ?? ''}
        onChange={encoding => dispatch(choose({encoding}))}
      />
      {choices.kind === 'venues' && (
        <DatumField
          value={choices.datum}
          onChange={datum => dispatch(choose({datum}))}
        />
      )}
    </>
  );
};

export default ImportOptions;
