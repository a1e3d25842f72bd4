import {renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {readHours} from '../../core/venues/HoursText';
import useHoursWords from '../../src/Hooks/useHoursWords';
import {createTranslator} from '../../src/Translations/Translator';

test.each([
  ['en', ['Mon Closed', 'Tue–Sun 10:00 – 01:00 next day']],
  ['ja', ['月 定休日', '火～日 10:00～翌01:00']],
])('a week’s hours are worded in %s', (language, lines) => {
  const translator = createTranslator(language);
  const {week} = renderHook(useHoursWords, {
    wrapper: props => <I18nextProvider i18n={translator} {...props} />,
  }).result.current;

  expect(week(readHours('Tue-Sun 10:00-25:00').hours)).toEqual(lines);
  expect(week({0: [], 1: []})).toEqual([]);
});
