import {randomBytes} from 'node:crypto';
import times from 'lodash/times';
import sharp from 'sharp';
import {startServerProcess} from '../../dev/server/ServerProcess';
import {countRows} from '../support/DatabaseDump';
import {meddleWith} from '../support/DatabaseFaults';
import {aPicture, postReport, reportForm} from '../support/Reports';
import {signIn} from '../support/SignIn';
import {startTestServer} from '../support/TestServer';

const FIVE_MB = 5 * 1024 * 1024;

let server, address, mika, jpeg;
const paddedTo = size => Buffer.concat([jpeg], size);
const stored = () =>
  Promise.all(
    ['reports', 'report_images'].map(table => countRows(server.db, table)),
  );
const upload = (origin, body, headers) =>
  fetch(`${origin}/reports`, {
    method: 'POST',
    headers: {authorization: `Bearer ${mika.token}`, ...headers},
    body,
  });

beforeAll(async () => {
  server = await startTestServer();
  address = await server.app.listen({host: '127.0.0.1', port: 0});
  mika = await signIn(server, 'mika@example.test');
  jpeg = await aPicture().jpeg().toBuffer();
});
beforeEach(() => server.db.$client.query('delete from reports'));
afterAll(() => server.stop());

test('pictures come back in order: upright, at most 1600 px, with no metadata', async () => {
  const sideways = aPicture(4000, 2000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1'}});
  const images = [
    await sideways.jpeg().toBuffer(),
    await aPicture(300, 200).ensureAlpha(0.5).png().toBuffer(),
    await aPicture(3200, 800).webp().toBuffer(),
    paddedTo(FIVE_MB),
  ];
  const {imageKeys} = (await postReport(server, mika, {images})).json();

  const describe = async key => {
    const answer = await server.call('GET', `/images/${key}`, mika);
    const {width, height, exif} = await sharp(answer.rawPayload).metadata();
    expect([answer.headers['content-type'], exif]).toEqual([
      'image/jpeg',
      undefined,
    ]);
    return `${width}×${height}`;
  };
  expect(await Promise.all(imageKeys.map(describe))).toEqual([
    '800×1600',
    '300×200',
    '1600×400',
    '40×30',
  ]);
  expect(await describe(`${imageKeys[0]}?size=thumb`)).toBe('240×240');
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const halfAJpeg = async () => {
  const raw = {width: 200, height: 200, channels: 3};
  const whole = await sharp(randomBytes(120_000), {raw}).jpeg().toBuffer();
  return whole.subarray(0, whole.length / 2);
};

test.each([
  ['text', 422, 'Attachment 2 is not', () => ['not a picture']],
  ['an empty file', 422, 'Attachment 2 is not', () => ['']],
  ['an SVG', 422, 'Attachment 2 is not', () => [SVG]],
  ['half a JPEG', 422, 'Attachment 2 is not', () => [halfAJpeg()]],
  [
    'a byte over 5 MB',
    413,
    'over 5 MB',
    () => [paddedTo(FIVE_MB + 1), paddedTo(FIVE_MB)],
  ],
  [
    '56 megapixels',
    413,
    '50 megapixels',
    () => [aPicture(8000, 7000).jpeg().toBuffer()],
  ],
  [
    'a fifth picture',
    422,
    'at most 4',
    () => times(4, () => paddedTo(200_000)),
  ],
])(
  '%s is refused, and nothing is stored',
  async (_name, status, words, more) => {
    const images = await Promise.all([jpeg, ...more()]);
    const answer = await upload(address, reportForm({images}));
    expect([answer.status, (await answer.json()).message]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
    expect(await stored()).toEqual([0, 0]);
  },
);

test('a form too large to be read is told both limits', async () => {
  const whole = new Response(
    reportForm({images: times(5, () => paddedTo(FIVE_MB))}),
  );
  const answer = await server.call('POST', '/reports', {
    ...mika,
    headers: {'content-type': whole.headers.get('content-type')},
    body: Buffer.from(await whole.arrayBuffer()),
  });
  expect([answer.statusCode, answer.json().message]).toEqual([
    413,
    'Attach at most 4 pictures, none over 5 MB.',
  ]);
  expect(await stored()).toEqual([0, 0]);
});

test('a picture that is sent as text is refused, not left out', async () => {
  const form = reportForm({images: [jpeg]});
  form.append('images', 'notice.jpg');
  const answer = await upload(address, form);
  expect((await answer.json()).message).toContain('Attachment 2 is not');
  expect(await stored()).toEqual([0, 0]);
});

test('a form that breaks off, or is no form, is refused', async () => {
  const whole = new Response(reportForm({images: [jpeg, jpeg]}));
  const cut = (await whole.arrayBuffer()).slice(0, -150);
  const answers = [
    await upload(address, cut, {
      'content-type': whole.headers.get('content-type'),
    }),
    await upload(address, cut, {'content-type': 'multipart/form-data'}),
    await upload(address, '{}', {'content-type': 'application/json'}),
  ];
  expect(answers.map(answer => answer.status)).toEqual([422, 422, 422]);
  expect(await stored()).toEqual([0, 0]);
});

test('a server killed between a report and its pictures stores neither', async () => {
  const send = origin =>
    upload(origin, reportForm({images: [jpeg, jpeg]}), {
      'idempotency-key': 'once',
    });
  const doomed = await startServerProcess(server.url);
  const database = await meddleWith(server.url);
  await database.hold('report_images');
  const outcome = send(doomed.url).catch(() => 'no answer');
  await database.untilSomeoneWaits();
  await doomed.stop('SIGKILL');
  await database.end();

  expect(await outcome).toBe('no answer');
  expect(await stored()).toEqual([0, 0]);
  expect((await send(address)).status).toBe(201);
  expect(await stored()).toEqual([1, 2]);
});
