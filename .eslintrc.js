const {readdirSync} = require('node:fs');

const SCREENS = 'src/FeatureScreens';
const PHONE = ['App.tsx', 'src', 'features', 'redux', 'services', 'core'];
const zone = (target, from) => ({target, from});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', '.cache/', 'test-results/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          zone([...PHONE, 'index.js', 'server'], ['dev', 'test', 'bench']),
          zone(PHONE, ['server']),
          zone(['core', 'server'], ['src', 'features', 'redux', 'services']),
          zone(['services'], ['src', 'features', 'redux']),
          zone(['features', 'redux'], ['src']),
          zone(['App.tsx', 'src', 'features', 'redux'], ['services/adapters']),
          zone(['src/UIElements', 'src/Hooks'], [SCREENS]),
          ...readdirSync(`${__dirname}/${SCREENS}`).map(area => ({
            ...zone(`${SCREENS}/${area}`, SCREENS),
            except: [area],
            message: 'Move it to src/UIElements or src/Hooks.',
          })),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', '{src,features,redux,services,core}/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: 'Hermes lacks it.',
          })),
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message: "React Native's version misreads addresses.",
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            ...[
              'RelativeTimeFormat',
              'ListFormat',
              'DisplayNames',
              'Segmenter',
              'Locale',
            ].map(property => ({object: 'Intl', property})),
          ].map(member => ({...member, message: 'Hermes lacks it.'})),
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'react/jsx-no-literals': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['server/**', 'dev/**', 'bench/**', 'test/**'],
      env: {node: true, browser: true, es2022: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
