import fc from 'fast-check';
import {
  createLoadJudge,
  hostOf,
  secureAddress,
} from '../../core/portals/Address';

const judge = (url, topFrame = true) => createLoadJudge()({url, topFrame}, 0);

test.each([
  ['https://P.Example.jp/game/?a=b', 'p.example.jp'],
  ['https://a.example/@b.example', 'a.example'],
  ['https://a.example?@b.example', 'a.example'],
  ['https://a.example#\\@b.example', 'a.example'],
  ['https://a.example:8443', 'a.example:8443'],
])('%s loads, shown as %s', (url, host) => {
  expect([judge(url).action, hostOf(url)]).toEqual(['load', host]);
});

test.each([
  'https://a.example@b.example/',
  'https://a.example:443@b.example/',
  'https://b.example\\@a.example/',
  'https://b.example\\.a.example/',
  'https://a.example%2f.b.example/',
  'https://a.example\t.b.example/',
  'https://а.example/',
  'https:///a.example',
  'intent://scan#Intent;end',
  'file:///data/',
  'data:text/html,https://a.example/',
  'about:blank',
])('%j is refused', url => {
  expect([judge(url).action, hostOf(url)]).toEqual(['refuse', null]);
});

test('a host that is shown is the one that a browser goes to', () => {
  const pieces = fc.constantFrom(
    ...'a.example b.example @ : 81 / \\ ? # . %40 。 \t \n'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(pieces, {maxLength: 6}), parts => {
      const url = `https://a${parts.join('')}`;
      fc.pre(secureAddress(url) !== null && URL.canParse(url));
      expect(hostOf(url)).toBe(new URL(url).host);
    }),
    {seed: 6, numRuns: 2000},
  );
});

test('http is upgraded, but not for ever where a site sends it back', () => {
  const judgeOne = createLoadJudge();
  const request = {url: 'http://a.example:80/?to=http://b', topFrame: true};
  const upgrade = {action: 'upgrade', url: 'https://a.example/?to=http://b'};
  expect(
    [0, 1, 2, 3, 4, 5, 60].map(at => judgeOne(request, at * 1000)),
  ).toEqual([...Array(5).fill(upgrade), {action: 'refuse'}, upgrade]);
});

test('a frame may be blank, and an http one never takes over the page', () => {
  expect(judge('about:srcdoc', false).action).toBe('load');
  expect(judge('http://ads.example/', false).action).toBe('refuse');
});
