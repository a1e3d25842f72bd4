import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportCategory} from '../../../../core/reports/Report';
import {selectGamesById} from '../../../../features/catalogue/CatalogueSelectors';
import {linksTo, type Link} from '../../../../features/reports/Draft';
import type {LinkedRecord} from '../../../../features/reports/LinkedRecord';
import {useAppSelector} from '../../../../redux/hooks';
import useTheme from '../../../Hooks/useTheme';
import {inputBox} from '../../../styles/InputBox';
import {themedStyles} from '../../../styles/ThemedStyles';
import FieldFrame from '../../../UIElements/FieldFrame';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import {CATEGORY_ICONS} from '../../../UIElements/reports/ReportLooks';
import RoundButton from '../../../UIElements/RoundButton';
import Tappable from '../../../UIElements/Tappable';
import type {ReportForm} from '../useReportForm';
import LinkSheet from './LinkSheet';

interface LinkFieldProps {
  category: ReportCategory;
  link: Link | undefined;
  error: string | undefined;
  onEdit: ReportForm['edit'];
}

const LinkField = ({category, link, error, onEdit}: LinkFieldProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const games = useAppSelector(selectGamesById);
  const [choosing, setChoosing] = useState(false);
  const name =
    link && (link.name.trim() || t(`reports.categories.${link.kind}`));
  const prompt = t(`reports.form.chooseLink.${category}`);

  const handleChoose = (record: LinkedRecord): void => {
    onEdit(() => ({links: linksTo(record, games)}));
    setChoosing(false);
  };

  return (
    <FieldFrame
      label={t('reports.form.link')}
      aside={t('reports.form.optional')}
      error={error}>
      <View style={[styles.box, !!error && styles.invalid]}>
        <Tappable
          aria-label={name ? t('reports.form.changeLink', {name}) : prompt}
          onPress={() => setChoosing(true)}
          style={styles.opener}>
          <Icon
            name={link ? CATEGORY_ICONS[link.kind] : 'link-variant'}
            color={link && theme.accent.text}
          />
          {name ? (
            <Label variant="chip">{name}</Label>
          ) : (
            <Label color={theme.text3}>{prompt}</Label>
          )}
        </Tappable>
        {link && (
          <RoundButton
            look="bare"
            icon="close-circle"
            label={t('reports.form.removeLink')}
            onPress={() => onEdit(() => ({links: []}))}
          />
        )}
      </View>
      {choosing && (
        <LinkSheet
          category={category}
          targetId={link?.id}
          onChoose={handleChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
};

const useStyles = themedStyles(theme => ({
  ...inputBox(theme),
  opener: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingVertical: 8,
  },
}));

export default memo(LinkField);
