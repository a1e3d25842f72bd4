export const LANGUAGES = ['en', 'ja', 'zh-Hant', 'zh-Hans', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL = ['hant', 'tw', 'hk', 'mo'];

const languageOf = (tag: string): Language | undefined => {
  const [base, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (base !== 'zh') {
    return LANGUAGES.find(language => language === base);
  }
  return !rest.includes('hans') && rest.some(part => TRADITIONAL.includes(part))
    ? 'zh-Hant'
    : 'zh-Hans';
};

/** The first of a person's preferred BCP 47 tags that we speak, or English. */
export const chooseLanguage = (tags: readonly string[]): Language =>
  tags.map(languageOf).find(Boolean) ?? 'en';
