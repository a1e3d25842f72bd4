const path = require('node:path');

/** Stops the build when a setting that was inlined into index.js is unfit. */
const checkSettings = api => {
  const release = api.env('production');
  const address = release ? /^https:\/\/\w\S*$/ : /^https?:\/\/\w\S*$/;
  return {
    visitor: {
      Program: {
        enter({scope}) {
          if (scope.hasGlobal('process')) {
            throw new Error("Import settings from '@env', not process.env.");
          }
          this.uses = ['API_URL', 'MAPBOX_TOKEN'].map(
            name => scope.getBinding(name)?.referencePaths[0],
          );
        },
        exit() {
          const [apiUrl, token] = this.uses.map(use => use?.node.value ?? '');
          if (!address.test(apiUrl)) {
            throw new Error(
              `API_URL must be the server's ${release ? 'https address in a release build' : 'address'}, but is "${apiUrl}". Set it in the environment or in .env (see docs/phone.md).`,
            );
          }
          if (token && !token.startsWith('pk.')) {
            throw new Error(
              'MAPBOX_TOKEN must be a public token (pk.…), since anyone can read it from the app.',
            );
          }
        },
      },
    },
  };
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Leaves out the unused parts of Paper, and with them a second icon font.
  env: {production: {plugins: ['react-native-paper/babel']}},
  // .env holds the server's secrets too, and the dotenv plugin inlines any of
  // them for `process.env.NAME`, whatever its allowlist says. So it sees only
  // the entry point, and never a dependency.
  overrides: [
    {
      test: file => file === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            allowlist: ['API_URL', 'MAPBOX_TOKEN'],
            quiet: true,
          },
        ],
        checkSettings,
      ],
    },
  ],
};
