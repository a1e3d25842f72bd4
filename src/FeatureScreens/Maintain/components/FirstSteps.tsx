import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FEED_KINDS} from '../../../../core/catalogue/Feed';
import {importSuggested} from '../../../../features/maintain/ImportSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {EDITORS} from '../../../Navigators/Routes';
import {SPACE} from '../../../styles/Theme';
import Button from '../../../UIElements/Button';
import HeroCard from '../../../UIElements/HeroCard';
import Label from '../../../UIElements/Label';
import StepTrack from '../../../UIElements/StepTrack';

/** Leads through an empty catalogue: games first, since the rest refers to them. */
const FirstSteps = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const dispatch = useAppDispatch();
  const kind = useAppSelector(({catalogue}) =>
    FEED_KINDS.find(
      feed => catalogue[feed].whole && !catalogue[feed].items.length,
    ),
  );

  return kind ? (
    <HeroCard eyebrow={t('maintain.start.title')} style={styles.card}>
      <StepTrack
        steps={FEED_KINDS.map(step => t(`maintain.kinds.${step}`))}
        current={FEED_KINDS.indexOf(kind)}
      />
      <Label muted centered>
        {t(`maintain.start.${kind}`)}
      </Label>
      <Button
        icon="plus"
        label={t(`maintain.add.${kind}`)}
        onPress={() => navigate(EDITORS[kind], {})}
      />
      <Button
        small
        look="plain"
        icon="tray-arrow-down"
        label={t('maintain.start.import')}
        onPress={() => {
          dispatch(importSuggested(kind));
          navigate('Import');
        }}
      />
    </HeroCard>
  ) : null;
};

const styles = StyleSheet.create({
  card: {alignItems: 'stretch', gap: SPACE.between, marginBottom: SPACE.card},
});

export default FirstSteps;
