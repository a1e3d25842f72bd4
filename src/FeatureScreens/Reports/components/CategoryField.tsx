import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REPORT_CATEGORIES,
  type ReportCategory,
} from '../../../../core/reports/Report';
import ChoiceGrid from '../../../UIElements/ChoiceGrid';
import FieldFrame from '../../../UIElements/FieldFrame';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import type {ReportForm} from '../useReportForm';

interface CategoryFieldProps {
  chosen: ReportCategory;
  onEdit: ReportForm['edit'];
}

const CategoryField = ({chosen, onEdit}: CategoryFieldProps) => {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('reports.form.category')}>
      <ChoiceGrid
        label={t('reports.form.category')}
        columns={REPORT_CATEGORIES.length}
        choices={REPORT_CATEGORIES.map(value => ({
          value,
          icon: CATEGORY_ICONS[value],
          label: t(`reports.categories.${value}`),
        }))}
        chosen={chosen}
        onChoose={category => onEdit(() => ({category}))}
      />
    </FieldFrame>
  );
};

export default memo(CategoryField);
