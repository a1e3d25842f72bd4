import {useTranslation} from 'react-i18next';
import {
  THEME_CHOICES,
  themeChosen,
  type ThemeChoice,
} from '../../../../features/appearance/AppearanceSlice';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import ChoiceGrid from '../../../UIElements/ChoiceGrid';
import type {IconName} from '../../../UIElements/Icon';
import Section from '../../../UIElements/Section';

const ICONS: Record<ThemeChoice, IconName> = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

const ThemePicker = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.appearance.theme);
  return (
    <Section title={t('me.theme')}>
      <ChoiceGrid
        label={t('me.theme')}
        choices={THEME_CHOICES.map(value => ({
          value,
          icon: ICONS[value],
          label: t(`me.themes.${value}`),
        }))}
        chosen={chosen}
        onChoose={value => dispatch(themeChosen(value))}
      />
    </Section>
  );
};

export default ThemePicker;
