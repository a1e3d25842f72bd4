import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ENTRY = fs.readFileSync('index.js', 'utf8');
const SERVER = 'CODE_SECRET=only-for-the-server\n';
const PHONE = 'API_URL=https://api.example.org\nMAPBOX_TOKEN=pk.public\n';
const LEAK = 'send(process.env.CODE_SECRET);';

/** Compiles one file with our Babel configuration, beside a .env of its own. */
const compile = (
  env,
  {file = 'index.js', code = ENTRY, mode = 'production'} = {},
) => {
  const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'beatroam-'));
  fs.copyFileSync('babel.config.js', `${cwd}/babel.config.js`);
  fs.symlinkSync(path.resolve('node_modules'), `${cwd}/node_modules`);
  fs.writeFileSync(`${cwd}/.env`, env);
  fs.writeFileSync(`${cwd}/${file}`, code);
  const {stdout, stderr} = spawnSync(
    process.execPath,
    ['-p', `require('@babel/core').transformFileSync('${file}').code`],
    {cwd, env: {BABEL_ENV: mode}, encoding: 'utf8'},
  );
  fs.rmSync(cwd, {recursive: true});
  return {output: stdout, error: stderr};
};

test("the entry point gets the phone's settings from a .env that it shares with the server", () => {
  const {output} = compile(SERVER + PHONE);
  expect(output).toContain('"https://api.example.org"');
  expect(output).toContain('"pk.public"');
  expect(output).not.toContain('only-for-the-server');
});

test('no file can ask for a server setting', () => {
  expect(
    compile(SERVER + PHONE, {file: 'library.js', code: LEAK}).output,
  ).toContain(LEAK);
  expect(compile(SERVER + PHONE, {code: ENTRY + LEAK}).error).toContain(
    'not process.env',
  );
  expect(
    compile(SERVER + PHONE, {code: `import {CODE_SECRET} from '@env';${ENTRY}`})
      .error,
  ).toContain('"CODE_SECRET" was not present in allowlist');
});

test.each([
  ['', 'https address in a release build, but is ""'],
  [
    'API_URL=http://localhost:3000',
    'https address in a release build, but is "http://localhost:3000"',
  ],
  [PHONE.replace('pk.', 'sk.'), 'MAPBOX_TOKEN must be a public token'],
])('a release build refuses %j', (env, complaint) => {
  expect(compile(env)).toEqual({
    output: '',
    error: expect.stringContaining(complaint),
  });
});

test('a debug build takes a plain http address and no map token', () => {
  expect(
    compile('API_URL=http://localhost:3000\nMAPBOX_TOKEN=', {
      mode: 'development',
    }).output,
  ).toContain('"http://localhost:3000"');
});
