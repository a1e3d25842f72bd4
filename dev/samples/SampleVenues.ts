import {readHours} from '../../core/venues/HoursText';
import {QUEUE_MODES, type Condition} from '../../core/venues/Venue';
import type {VenueDraft} from '../../server/src/features/catalogue/Drafts';
import type {SampleGameId} from './SampleGames';

// Every venue is invented. A paragraph is a region, with its other names and
// the price of a credit; then a line per venue gives its name (and other names),
// address, point, hours, and each game with its count.
const REGIONS = `
Tokyo / 東京都 / 东京 / 도쿄 | ¥100
Game Orbit Akihabara / ゲームオービット秋葉原 | 1-10-5 Sotokanda, Chiyoda | 35.6989 139.7713 | 10:00-23:30 | maimai 6, chunithm 8, ongeki 4, sdvx 6, iidx 4, ddr 2, jubeat 4, popn 2, taiko 2
Neon Garage Electric Town / ネオンガレージ電気街 | B1F, 1-15-9 Sotokanda, Chiyoda | 35.6978 139.7721 | 10:00-25:00 | sdvx 8, iidx 10, popn 3, gitadora 2, jubeat 2
Club Tempo Akiba | 4-2-2 Sotokanda, Chiyoda | 35.7002 139.7717 | 平日10:00～23:50 土日祝9:00～23:50 | maimai 4, chunithm 6, ongeki 6, wacca 2
Pixel Dock Showa-dori | 1-13 Kanda Sakumacho, Chiyoda | 35.6979 139.7757 | 11:00-23:00 | maimai 2, taiko 2, ddr 1
Starlane Suehirocho / スターレーン末広町 | 3-16-12 Sotokanda, Chiyoda | 35.7027 139.7714 | 24/7 | maimai 2, chunithm 4, sdvx 2, ddr 2, piu 1, taiko 1
Manseibashi Game Hall / 万世橋ゲーム会館 | 2-19 Kanda Sudacho, Chiyoda | 35.6961 139.7716 | Mon closed; Tue-Sun 12:00-22:00 | iidx 2, popn 2, gitadora 1
Amuse Lantern Kanda | 3-4-1 Kajicho, Chiyoda | 35.6925 139.7709 | 10:00-24:00 | chunithm 3, maimai 2, taiko 1, jubeat 1
Coin & Combo Ochanomizu | 2-6 Kanda Surugadai, Chiyoda | 35.6996 139.7636 | 10:00-22:00 | sdvx 3, iidx 2, chunithm 2
Playroom Iwamotocho | 3-9-2 Iwamotocho, Chiyoda | 35.6951 139.7772 | Ask at the counter | taiko 1, maimai 1
Beat Cellar Asakusabashi | B2F, 1-18-11 Asakusabashi, Taito | 35.6975 139.7846 | Mon-Thu 15:00-23:00; Fri-Sat 12:00-04:00; Sun 12:00-22:00 | ddr 2, piu 2, wacca 2, gitadora 1
Game Orbit Okachimachi / ゲームオービット御徒町 | 5-20-14 Ueno, Taito | 35.7069 139.7746 | 10:00-23:30 | maimai 4, chunithm 4, ongeki 2, taiko 2
Ameyoko Joy Square / アメ横ジョイスクエア | 4-7-8 Ueno, Taito | 35.7098 139.7744 | 9:00-24:00 | maimai 2, chunithm 2, sdvx 2, popn 1, jubeat 2
Yushima Retro Corner | 3-35-9 Yushima, Bunkyo | 35.7072 139.7699 | Sat-Sun 11:00-19:00 | popn 2, iidx 1, ddr 1
Neon Garage Jimbocho / ネオンガレージ神保町 | 1-8 Kanda Jimbocho, Chiyoda | 35.6960 139.7591 | 10:00-23:00 | sdvx 4, iidx 4, chunithm 2
Starlane Suidobashi / スターレーン水道橋 | 2-20-4 Kanda Misakicho, Chiyoda | 35.7016 139.7538 | 8:00-26:00 | maimai 4, chunithm 6, ongeki 2, sdvx 4, ddr 2, gitadora 2, taiko 3
Pixel Dock Nihonbashi | 3-3-9 Nihonbashi Muromachi, Chuo | 35.6882 139.7737 | | taiko 2
Amuse Lantern Asakusa | 1-25-15 Asakusa, Taito | 35.7126 139.7929 | 10:00-23:00 | maimai 2, taiko 3, chunithm 2
Game Orbit Shinjuku / ゲームオービット新宿 | 3-22-7 Shinjuku, Shinjuku | 35.6926 139.7017 | 10:00-25:00 | maimai 8, chunithm 10, ongeki 4, sdvx 6, iidx 6, ddr 2, jubeat 4, popn 3, gitadora 2, taiko 2, piu 1, wacca 2
Club Tempo Ikebukuro | 1-14-4 Higashi-Ikebukuro, Toshima | 35.7304 139.7149 | 8:00-24:50 | maimai 6, chunithm 8, sdvx 5, iidx 4, ddr 3, piu 1
Neon Garage Shibuya / ネオンガレージ渋谷 | 13-11 Udagawacho, Shibuya | 35.6614 139.6980 | 10:00-24:00 | maimai 4, sdvx 3, ddr 2, jubeat 2
Nakano Button Works | 5-52-3 Nakano, Nakano | 35.7088 139.6657 | 11:00-23:00 | iidx 3, popn 4, gitadora 2

Kanagawa / 神奈川県 / Yokohama / 横浜 | ¥100
Starlane Yokohama West | 2-8-16 Minamisaiwai, Nishi, Yokohama | 35.4641 139.6176 | 24/7 | maimai 6, chunithm 6, sdvx 4, iidx 3, ddr 2, taiko 2
Harbour Beat Kawasaki | 4-1 Ekimae Honcho, Kawasaki | 35.5318 139.6998 | 10:00-23:45 | maimai 2, ongeki 2, jubeat 2, gitadora 1

Osaka / 大阪府 / 오사카 | ¥100
Game Orbit Namba / ゲームオービット難波 | 3-2-15 Namba, Chuo | 34.6664 135.5018 | 10:00-24:00 | maimai 6, chunithm 8, ongeki 4, sdvx 4, taiko 2
Den Den Rhythm Base | 4-11-3 Nipponbashi, Naniwa | 34.6604 135.5057 | 10:00-23:00 | iidx 6, sdvx 6, popn 3, gitadora 2, ddr 1
Club Tempo Umeda | 4-16 Komatsubaracho, Kita | 34.7027 135.5010 | 9:00-24:50 | maimai 4, chunithm 4, jubeat 3, wacca 2
Starlane Shinsaibashi | 1-7-1 Nishi-Shinsaibashi, Chuo | 34.6723 135.4988 | 24/7 | ddr 2, piu 2, maimai 2, taiko 2
Shinsekai Coin Palace | 2-4-9 Ebisuhigashi, Naniwa | 34.6516 135.5061 | | popn 1, taiko 1

Kyoto / 京都府 / 교토 | ¥100
Amuse Lantern Kawaramachi | 296 Narayacho, Nakagyo | 35.0061 135.7690 | 10:00-24:00 | maimai 4, chunithm 4, sdvx 2, iidx 2, taiko 1
Kamo River Game Loft | 22 Tanaka Monzencho, Sakyo | 35.0293 135.7786 | 12:00-23:00 | iidx 2, popn 2, jubeat 1

Aichi / 愛知県 / Nagoya / 名古屋 | ¥100
Osu Sound Arcade / 大須サウンドアーケード | 3-30-8 Osu, Naka, Nagoya | 35.1593 136.9052 | 10:00-23:00 | sdvx 4, iidx 4, chunithm 4, ongeki 2
Game Orbit Meieki | 6-9 Tsubakicho, Nakamura, Nagoya | 35.1693 136.8797 | 9:00-24:00 | maimai 4, chunithm 4, taiko 2, ddr 1

Fukuoka / 福岡県 / 후쿠오카 | ¥100
Pixel Dock Tenjin | 2-6-35 Tenjin, Chuo | 33.5876 130.3975 | 10:00-24:50 | maimai 4, chunithm 5, sdvx 3, iidx 2, popn 1
Hakata Step Studio | 2-1 Hakataeki Chuogai, Hakata | 33.5915 130.4198 | 10:00-23:00 | ddr 3, piu 1, taiko 2

Hokkaido / 北海道 / Sapporo / 札幌 | ¥100
Snowlight Tanukikoji | 4 Minami 3 Jonishi, Chuo, Sapporo | 43.0571 141.3523 | 10:00-24:00 | maimai 4, chunithm 4, ongeki 2, sdvx 3, iidx 2

Seoul / 서울 / ソウル / 首爾 / 首尔 | ₩1,000
Hongdae Rhythm Factory / 홍대 리듬팩토리 | 21 Eoulmadang-ro, Mapo-gu | 37.5529 126.9217 | 24/7 | piu 4, maimai 4, chunithm 3, sdvx 4, taiko 2
Noryangjin Step Zone / 노량진 스텝존 | 14 Manyang-ro, Dongjak-gu | 37.5126 126.9441 | 9:00-24:00 | piu 3, ddr 1, iidx 2, sdvx 5, jubeat 2
Gangnam Combo Lounge | 9 Gangnam-daero 96-gil, Gangnam-gu | 37.5001 127.0282 | 11:00-02:00 | maimai 2, piu 2, taiko 1
Konkuk Play Yard | 32 Achasan-ro 33-gil, Gwangjin-gu | 37.5421 127.0707 | 10:00-01:00 | piu 2, chunithm 2, wacca 1, popn 1

Taipei / 台北 / 臺北市 / 타이베이 | NT$30
Ximen Beat Planet / 西門節奏星球 | 4F, 77 Wuchang St Sec 2, Wanhua | 25.0451 121.5051 | 10:00-24:00 | maimai 6, chunithm 4, sdvx 3, jubeat 2, taiko 2
Gongguan Tempo House / 公館節拍屋 | 90 Roosevelt Rd Sec 4, Zhongzheng | 25.0141 121.5348 | 11:00-23:00 | maimai 2, iidx 2, ddr 1, popn 1
Shilin Night Arcade / 士林夜遊館 | 15 Jihe Rd, Shilin | 25.0866 121.5247 | 15:00-02:00 | maimai 2, piu 1, taiko 1

Hong Kong / 香港 / 홍콩 | HK$8
Mong Kok Golden Beat / 旺角金拍 | B1, 65 Argyle St, Mong Kok | 22.3194 114.1700 | 8:00-24:00 | maimai 6, chunithm 4, jubeat 4, sdvx 2, gitadora 2
Causeway Game Deck / 銅鑼灣遊戲台 | 2F, 482 Jaffe Rd, Causeway Bay | 22.2811 114.1826 | 10:00-24:00 | maimai 4, chunithm 2, iidx 1, taiko 1

Shanghai / 上海 / 上海市 / 상하이 | CN¥6
People’s Square Beat City / 人民广场节奏城 | 7F, 328 Xizang Middle Rd, Huangpu | 31.2357 121.4705 | 10:00-22:00 | maimai 8, chunithm 4, taiko 2, piu 1
Xujiahui Arrow Hall / 徐家汇跳舞馆 | 5F, 1111 Zhaojiabang Rd, Xuhui | 31.1952 121.4352 | 10:00-22:30 | maimai 4, ddr 1, jubeat 2

Bangkok / กรุงเทพ / バンコク / 曼谷 | ฿40
Siam Rhythm Station | 7F, 444 Phaya Thai Rd, Pathum Wan | 13.7447 100.5299 | 10:00-22:00 | maimai 4, chunithm 2, sdvx 2, piu 2

Singapore / 新加坡 / シンガポール | S$2
Bugis Arrow Club | #05-12, 201 Victoria St | 1.2997 103.8543 | Sun-Thu 11:00-22:00; Fri-Sat 11:00-24:00 | maimai 4, chunithm 3, piu 2, ddr 1, sdvx 2
Jurong Funworks | #03-08, 50 Jurong Gateway Rd | 1.3333 103.7431 | 10:00-22:00 | maimai 2, taiko 1, wacca 1

California / Los Angeles / San Francisco / カリフォルニア | $1.50
Little Tokyo Step Lab | 318 E 2nd St, Los Angeles | 34.0482 -118.2403 | Mon-Thu 2pm-11pm; Fri-Sun 12pm-2am | ddr 3, piu 2, iidx 2, sdvx 3, maimai 2
Starlane Puente Hills | 1580 S Azusa Ave, City of Industry | 33.9936 -117.9290 | 10am-2am | maimai 2, chunithm 2, sdvx 4, ddr 2, gitadora 2, taiko 2, wacca 2
Fog City Freeplay | 1740 Post St, San Francisco | 37.7856 -122.4306 | Tue-Sun 12pm-10pm | popn 2, jubeat 2, iidx 1, ddr 1

New York / NYC / ニューヨーク | $2
Canal Street Combo | 12 Mott St, New York | 40.7142 -73.9986 | 12pm-12am | ddr 2, piu 2, sdvx 2, taiko 1
Flushing Rhythm Room | 136-20 38th Ave, Queens | 40.7608 -73.8297 | 11am-11pm | maimai 2, chunithm 2, wacca 1

London / ロンドン / 倫敦 | £1.50
Soho Basement Beats | 28 Wardour St, London | 51.5111 -0.1319 | Mon-Sat 11:00-23:00; Sun 12:00-20:00 | ddr 1, piu 2, sdvx 2, maimai 1, jubeat 1
Acton Arcade Works | 19 Western Ave, London | 51.5196 -0.2609 | Fri 17:00-23:00; Sat-Sun 12:00-22:00 | iidx 2, popn 1, gitadora 1, chunithm 2, wacca 1

Victoria / Melbourne / メルボルン | A$2.50
Laneway Rhythm | 206 Bourke St, Melbourne | -37.8125 144.9670 | 10:00-24:00 | maimai 4, chunithm 2, sdvx 2, ddr 1, piu 1
Box Hill Play Central | 17 Market St, Box Hill | -37.8188 145.1224 | 10:00-21:00 | maimai 2, taiko 1
`;

const VERSIONS: Record<SampleGameId, string[]> = {
  maimai: ['PRiSM PLUS', 'CiRCLE'],
  chunithm: ['VERSE', 'X-VERSE'],
  ongeki: ['Re:Fresh'],
  sdvx: ['EXCEED GEAR', '∇ (Valkyrie model)'],
  iidx: ['33 Sparkle Shower (Lightning model)', '32 Pinky Crush'],
  ddr: ['WORLD', 'WORLD (gold cabinet)', 'A3'],
  jubeat: ['beyond the Ave.'],
  popn: ['Jam&Fizz'],
  gitadora: ['GALAXY WAVE'],
  taiko: ['Nijiiro'],
  piu: ['Phoenix', 'XX'],
  wacca: ['Reverse (offline)'],
};

const REMARKS: [Condition, string | null][] = [
  ['good', 'Headphone jack and phone holder.'],
  ['good', 'On the top floor; take the lift.'],
  ['faulty', 'One input misses now and then on the left side.'],
  ['unknown', null],
  ['good', 'One credit each when there is a queue.'],
  ['out_of_order', 'Waiting for parts.'],
];

const nth = <Item>(items: readonly Item[], turn: number): Item =>
  items[turn % items.length];

const readVenue = (line: string, heading: string, turn: number): VenueDraft => {
  const [regionNames, price] = heading.split(' | ');
  const [region, ...regionAliases] = regionNames.split(' / ');
  const [names, address, point, hoursText, games] = line.split(/ ?\| ?/);
  const [name, ...aliases] = names.split(' / ');
  const [lat, lon] = point.split(' ').map(Number);
  const {hours, note: hoursNote} = readHours(hoursText);
  const machines = games.split(', ').map((entry, index) => {
    const [gameId, count] = entry.split(' ');
    const remark = REMARKS[(turn * 3 + index * 7) % 23];
    const [condition, note] = remark ?? ['good', null];
    return {
      gameId,
      version: nth(VERSIONS[gameId as SampleGameId], turn),
      count: Number(count),
      queueMode: nth(QUEUE_MODES, turn + Math.floor(index / 3)),
      note,
      price,
      condition,
    };
  });
  const place = {name, aliases, address, region, regionAliases, lat, lon};
  return {...place, hours, hoursNote, machines};
};

export const sampleVenues = (): VenueDraft[] =>
  REGIONS.trim()
    .split(/\n\n/)
    .flatMap((paragraph, regionIndex) => {
      const [heading, ...lines] = paragraph.split('\n');
      return lines.map((line, index) =>
        readVenue(line, heading, regionIndex + index),
      );
    });
