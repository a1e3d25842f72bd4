import {chooseLanguage} from '../../core/messages/Language';

test.each([
  [['ja-JP'], 'ja'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['fr-FR', 'ko-KR'], 'ko'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('%j is served in %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});
