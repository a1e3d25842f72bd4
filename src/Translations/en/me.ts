export default {
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  language: 'Language',
  languageName: 'English',
  languageLine: 'Follows your device',
};
