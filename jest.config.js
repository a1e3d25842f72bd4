const {availableParallelism} = require('node:os');

// Packages that ship only ES modules or untranspiled source.
const transpile = names => [`node_modules/(?!(${names.join('|')}))`];
const ES_MODULES = ['supercluster', 'kdbush', 'cookie'];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: transpile(ES_MODULES),
};

module.exports = {
  testTimeout: 180000,
  // A server test opens up to 20 of PostgreSQL's usual 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {...onNode, displayName: 'core', roots: ['test/core']},
    {...onNode, displayName: 'server', roots: ['test/server']},
    {...onNode, displayName: 'native', roots: ['test/native']},
    {
      displayName: 'app',
      testMatch: ['<rootDir>/test/{features,screens,adapters}/**/*.test.*'],
      preset: '@react-native/jest-preset',
      fakeTimers: {enableGlobally: true},
      resolver: './test/support/Resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: transpile([
        ...ES_MODULES,
        '@?react-native',
        '@react-navigation',
        '@gorhom',
        '@shopify',
        '@reduxjs',
        'react-redux',
        'immer',
        'react-error-boundary',
      ]),
    },
  ],
};
