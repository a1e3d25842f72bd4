import fc from 'fast-check';
import {SongIndex} from '../../core/songs/SongIndex';
import {createSongSearch, searchSongs} from '../../core/songs/SongSearch';
import {fold} from '../../core/text/Fold';
import {aSong} from '../support/Records';

const titlesOf = songs => songs.map(song => song.title);
const titled = (...titles) => titles.map(title => aSong({title}));

const search = createSongSearch([
  aSong({title: 'ヒバナ', artist: 'DECO*27'}),
  aSong({title: '千本桜', reading: 'センホンサクラ'}),
  aSong({title: '抹茶特急', reading: 'マツチヤトツキユウ'}),
  aSong({title: '今夜は夢を', reading: 'コンヤハユメヲ'}),
  aSong({title: '本能的 Survivor', reading: 'ホンノウテキSURVIVOR'}),
  aSong({title: '命の灯', aliases: ['Light of Life']}),
  aSong({title: '\u3000', artist: 'x0o0x_'}),
  aSong({title: 'ファンファーレ', artist: 'かいりきベア'}),
  ...titled('PANDORA PARADOXXX', 'L.L.L.', 'sølips', '∀', '+♂', 'Étude'),
  ...titled('System “Z”', 'Don’t  Stop', '月亮代表我的心', '하나의 과일'),
  ...titled('カゲロウデイズ', 'Oshama Scramble!'),
  ...titled('ポジティブ・パレード', '初音ミクの激唱', 'デコボコたいそう'),
]);

test.each([
  ['ひばな', 'ヒバナ'],
  ['ﾋﾊﾞﾅ', 'ヒバナ'],
  ['hibana', 'ヒバナ'],
  ['ひばｎ', 'ヒバナ'],
  ['deco hibana', 'ヒバナ'],
  ['senbonzakura', '千本桜'],
  ['せんぼんざくら', '千本桜'],
  ['senbonzakrua', '千本桜'],
  ['zakura', '千本桜'],
  ['千本樱', '千本桜'],
  ['千本櫻', '千本桜'],
  ['千本ざ', '千本桜'],
  ['千本ｚ', '千本桜'],
  ['ミクの激しょ', '初音ミクの激唱'],
  ['kagerou days', 'カゲロウデイズ'],
  ['positive parade', 'ポジティブ・パレード'],
  ['dekoboko taisou daini', 'デコボコたいそう'],
  ['おしゃま', 'Oshama Scramble!'],
  ['honnōteki survivor', '本能的 Survivor'],
  ['light of', '命の灯'],
  ['x0o0x', '\u3000'],
  ['fanfaale', 'ファンファーレ'],
  ['kairiki', 'ファンファーレ'],
  ['ＰＡＮＤＯＲＡ', 'PANDORA PARADOXXX'],
  ['pandroa', 'PANDORA PARADOXXX'],
  ['paradoxxx pandora', 'PANDORA PARADOXXX'],
  ['pandara parodoxxx', 'PANDORA PARADOXXX'],
  ['LLL', 'L.L.L.'],
  ['solips', 'sølips'],
  ['etude', 'Étude'],
  ['∀', '∀'],
  ['+♂', '+♂'],
  ['＋♂', '+♂'],
  ['system "z"', 'System “Z”'],
  ['"', 'System “Z”'],
  ["don't stop", 'Don’t  Stop'],
  ['代表', '月亮代表我的心'],
  ['과일', '하나의 과일'],
  ['한', '하나의 과일'],
  ['하나의 고', '하나의 과일'],
])('%s finds only %s', (query, title) => {
  expect(titlesOf(search(query))).toEqual([title]);
});

test.each([
  ['sembonzakura', '千本桜'],
  ['sennbonnzakura', '千本桜'],
  ['千本ざくら', '千本桜'],
  ['matcha tokkyuu', '抹茶特急'],
  ['maccha tokkyu', '抹茶特急'],
  ['mattya tokkyū', '抹茶特急'],
  ["kon'ya wa yume wo", '今夜は夢を'],
  ['fanfaare', 'ファンファーレ'],
  ['fanfa-re', 'ファンファーレ'],
])('every start of %s finds %s', (query, title) => {
  for (let length = 1; length <= query.length; length++) {
    expect(titlesOf(search(query.slice(0, length)))).toContain(title);
  }
});

test('what is in no song finds none', () => {
  expect(['qwxyzzy', '♭', '.*(', 'constructor'].flatMap(search)).toEqual([]);
});

test('exact comes before prefix before inside, and in each, titles before artists', () => {
  const ranked = [
    ...titled('Link', 'Link', 'Li-nk'),
    aSong({title: 'One', artist: 'Link'}),
    ...titled('Linkage', 'Link of Chain'),
    aSong({title: 'Two', artist: 'Linkers'}),
    ...titled('Blink'),
    aSong({title: 'Three', artist: 'The Blinks'}),
  ];
  const found = createSongSearch([...ranked].reverse())('link');
  expect(titlesOf(found)).toEqual(titlesOf(ranked));
});

test('a lone letter finds the names that it starts, and a digit any that hold it', () => {
  const find = createSongSearch(titled('Alpha', 'Beta 2', 'あさ'));
  expect(titlesOf(find('a'))).toEqual(['Alpha', 'あさ']);
  expect(titlesOf(find('2'))).toEqual(['Beta 2']);
});

test('a reading or alias in one game finds the title in four more', () => {
  const songs = [
    ...['b', 'c'].map(gameId => aSong({gameId, title: '千本桜'})),
    aSong({title: '千本桜', reading: 'センホンサクラ', aliases: ['Cherry']}),
    ...['d', 'e'].map(gameId => aSong({gameId, title: '千本桜'})),
  ];
  expect(createSongSearch(songs)('senbonzakura')).toHaveLength(5);
  expect(createSongSearch(songs)('cherry')).toHaveLength(5);
});

test('a song found by its artist first still brings its namesakes, once each', () => {
  const songs = [
    aSong({title: '桜', artist: 'Cherry', aliases: ['Cherry Tree']}),
    aSong({title: '桜'}),
  ];
  expect(createSongSearch(songs)('cherry')).toEqual(songs);
});

test('a typo is forgiven though it lies inside another name by chance', () => {
  const find = createSongSearch([
    aSong({title: 'Other', artist: 'Rev Nasu'}),
    ...titled('Evans'),
  ]);
  expect(titlesOf(find('evnas'))).toEqual(['Evans', 'Other']);
});

test('an edited or removed song is no longer found by its old names', () => {
  const index = new SongIndex();
  const song = aSong({title: 'ヒバナ', aliases: ['Spark'], artist: 'Deco'});
  const namesake = aSong({title: 'ヒバナ'});
  const edited = {...song, title: 'Ember', aliases: []};
  [song, namesake, song, edited].forEach(record => index.put(record));
  expect(searchSongs(index, 'spark')).toEqual([]);
  expect(searchSongs(index, 'hibana')).toEqual([namesake]);
  expect(searchSongs(index, 'deco')).toEqual([edited]);

  index.remove(song.id);
  expect(searchSongs(index, 'deco')).toEqual([]);
});

test('a typo is forgiven when the only true match is filtered out', () => {
  const index = new SongIndex();
  const [hidden, wanted] = titled('Flower', 'Flowr');
  [hidden, wanted].forEach(song => index.put(song));
  expect(searchSongs(index, 'flower', song => song !== hidden)).toEqual([
    wanted,
  ]);
});

test('any part of a title finds it, once', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'abAB1 éアばッー桜한𠮷'),
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(text), text, text, text, (others, ...parts) => {
      fc.pre(!/^[a-z]?$/.test(fold(parts[1])));
      const song = aSong({title: parts.join('')});
      const found = createSongSearch([...titled(...others), song])(parts[1]);
      expect(found.filter(other => other === song)).toHaveLength(1);
    }),
    {seed: 3},
  );
});

test('any one typo in a part of a title finds it', () => {
  const letter = fc.constantFrom(...'aelrst');
  const word = fc.string({unit: letter, minLength: 5});
  fc.assert(
    fc.property(word, word, fc.nat(), letter, (before, text, place, wrong) => {
      const at = place % (text.length - 1);
      const [head, tail] = [text.slice(0, at), text.slice(at)];
      const find = createSongSearch(titled(before + text));
      for (const typed of [
        wrong + tail,
        wrong + tail.slice(1),
        tail.slice(1),
        tail[1] + tail[0] + tail.slice(2),
      ]) {
        expect(find(head + typed)).toHaveLength(1);
      }
    }),
    {seed: 3, numRuns: 300},
  );
});
