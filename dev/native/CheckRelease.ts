// Checks as much of a phone release as can be built without the platforms' SDKs.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];
type Links = Record<string, {platforms: Record<Platform, unknown>} | undefined>;

const OUT = '.cache/release';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const UNSHIPPED = /^(dev|test|bench|server)\//;

// The dotenv plugin reads .env.APP_ENV just as it reads .env, which is not ours to touch.
const APP_ENV = 'release-check';
const ENV_FILE = `.env.${APP_ENV}`;
const SECRET = randomUUID();
const PHONE_SETTINGS = {
  API_URL: 'https://api.beatroam.invalid',
  MAPBOX_TOKEN: 'pk.release-check',
};
const SERVER_SETTINGS = Object.fromEntries(
  [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'CODE_SECRET',
    'PORT',
    'HOST',
    'TRUST_PROXY',
    'RATE_LIMIT_PER_MINUTE',
  ].map(name => [name, SECRET]),
);

const reactNative = (...args: string[]): string =>
  execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...process.env, ...PHONE_SETTINGS, ...SERVER_SETTINGS, APP_ENV},
  });

const buildBundle = (platform: Platform): {file: string; modules: string[]} => {
  const file = `${OUT}/${platform}.js`;
  // As Xcode and Gradle call it for Hermes.
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${OUT}/${platform}`,
  );
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(`${file}.map`, 'utf8'),
  );
  return {file, modules: sources.map(source => path.relative('.', source))};
};

/** The bundled packages that have native code, which a podspec gives away. */
const nativeLibraries = (modules: string[]): string[] => {
  const folders = modules.flatMap(
    file => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(folders)]
    .filter(folder =>
      fs.readdirSync(folder).some(name => name.endsWith('.podspec')),
    )
    .map(folder => folder.replace('node_modules/', ''))
    .filter(name => name !== 'react-native');
};

const checkPlatform = (platform: Platform, links: Links): void => {
  const {file, modules} = buildBundle(platform);
  assert(modules.includes('App.tsx'), 'The source map lacks the app.');
  const strays = modules.filter(name => UNSHIPPED.test(name));
  assert(!strays.length, `The ${platform} bundle holds ${strays.join(', ')}.`);

  const code = fs.readFileSync(file, 'utf8');
  assert(
    !code.includes(SECRET),
    `The ${platform} bundle holds a server setting.`,
  );
  for (const [name, value] of Object.entries(PHONE_SETTINGS)) {
    assert(code.includes(value), `The ${platform} bundle lacks ${name}.`);
  }

  const libraries = nativeLibraries(modules);
  const unlinked = libraries.filter(name => !links[name]?.platforms[platform]);
  assert(
    !unlinked.length,
    `Autolinking misses ${unlinked.join(', ')} on ${platform}.`,
  );

  const bytecode = `${OUT}/${platform}.hbc`;
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, file]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode, ${libraries.length} native libraries linked`,
  );
};

fs.mkdirSync(OUT, {recursive: true});
fs.writeFileSync(
  ENV_FILE,
  Object.entries(SERVER_SETTINGS)
    .map(entry => entry.join('='))
    .join('\n'),
);
try {
  const {dependencies}: {dependencies: Links} = JSON.parse(
    reactNative('config'),
  );
  PLATFORMS.forEach(platform => checkPlatform(platform, dependencies));
} finally {
  fs.rmSync(ENV_FILE);
}
