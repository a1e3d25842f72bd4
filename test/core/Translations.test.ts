import mapValues from 'lodash/mapValues';
import {LANGUAGES} from '../../core/messages/Language';
import {readHours} from '../../core/venues/HoursText';
import {sayIn} from '../../server/src/http/Wording';
import {createTranslator} from '../../src/Translations/Translator';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const UNTRANSLATED = ['Flare', 'name@example.com'];

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const textsIn = language =>
  Object.fromEntries(
    flatten(createTranslator(language).getResourceBundle(language)),
  );

const placeholders = text => (text.match(/{{.*?}}/g) ?? []).sort();

const english = textsIn('en');

describe.each(LANGUAGES)('%s', language => {
  const texts = textsIn(language);
  const {t} = createTranslator(language);

  test('has the English keys and placeholders, in its own plural forms', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const expected = {};
    for (const [key, text] of Object.entries(english)) {
      if (!PLURAL.test(key)) {
        expected[key] = placeholders(text);
        continue;
      }
      const stem = key.replace(PLURAL, '');
      for (const form of forms) {
        const name = `${stem}_${form}`;
        expected[name] = placeholders(english[name] ?? text);
      }
    }
    expect(mapValues(texts, placeholders)).toEqual(expected);
  });

  test('is what the server says too', () => {
    expect(sayIn(language)({key: 'fields.tooShort', values: {min: 10}})).toBe(
      texts['messages.fields.tooShort'].replace('{{min}}', '10'),
    );
  });

  test('shows an example of hours that can be read', () => {
    expect(readHours(t('maintain.hours.example')).understood).toBe(true);
  });
});

test('no English is left in another language', () => {
  const left = LANGUAGES.filter(language => language !== 'en').flatMap(
    language =>
      Object.entries(textsIn(language))
        .filter(
          ([key, text]) =>
            text === english[key] &&
            /[a-z]{3}/.test(text.replace(/{{.*?}}/g, '')) &&
            !UNTRANSLATED.includes(text),
        )
        .map(([key]) => `${language}: ${key}`),
  );
  expect(left).toEqual([]);
});

test.each([
  ['en', '1 song', '12,345 songs'],
  ['ja', '1曲', '12,345曲'],
  ['zh-Hant', '1 首', '12,345 首'],
  ['zh-Hans', '1 首', '12,345 首'],
  ['ko', '1곡', '12,345곡'],
])('%s counts %s and %s', (language, ...counted) => {
  const {t} = createTranslator(language);
  expect([1, 12345].map(count => t('songs.count', {count}))).toEqual(counted);
});
