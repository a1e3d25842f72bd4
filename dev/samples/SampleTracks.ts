/**
 * Invented tracks, one a line: title; artist; bpm; hardness from 0 to 9; each
 * game with the days since it was added there, if known; reading; aliases.
 */
export const SAMPLE_TRACKS = `
Neon Overpass;Kilowatt Parade;174;7;maimai 0,chunithm 42,sdvx 210
夜光列車;灯台守 feat. 宵ミナ;188;6;chunithm 1,maimai 95,ongeki 130,taiko 300;ヤコウレツシヤ;Night Glow Express
ホシクズ・サイダー;ねむりうさぎ;162;5;ongeki 2,popn 77;ホシクスサイタア;Stardust Cider
ZENITH//BREAKER;Voltaic Saint;222;9;sdvx 2,iidx 160
Paper Satellites;Mira Holloway;138;3;ddr 4,jubeat 250
紅蓮ノ羅針盤;八咫楽団;205;8;maimai 5,chunithm 5;クレンノラシンハン;Crimson Compass
별빛 정거장;한새벽;150;6;piu 6;;Starlight Station|Byeolbit Jeonggeojang
Café au Lait Calamity;Pâtisserie Noise;180;6;chunithm 8,wacca 900
ねこまたタイムセール！;おこめ研究所;196;7;taiko 9,maimai 240;ネコマタタイムセエル
Last Train to Anywhere;Subway Choir;128;2;jubeat 11
霓虹夜市;林小满;156;5;maimai 12;;Neon Night Market|Nihong Yeshi
Glasswing;Aoi Tsukishiro;90-180;8;iidx 13,sdvx 410
雨宿りのワルツ;小夜時雨;144;3;popn 15,gitadora 330;アマヤトリノワルツ
Hyperbloom;Lumen Drive;200;7;ongeki 16,chunithm 190
Asphalt Lullaby;The Midnight Mechanics;168;6;gitadora 18
ドキドキ改札ダッシュ;放課後ラムネ部;190;4;chunithm 19;トキトキカイサツタツシユ
Fjørd Runner;Sølvi Berg;175;6;maimai 22,ddr 365
Ω Protocol;NULLSECTOR;240;9;chunithm 23;;Omega Protocol
Sugar Rush Hour;Candy Circuit;170;4;ddr 26,popn 26
天翔ける狐火;月詠囃子;210;8;taiko 27,ongeki 520;アマカケルキツネヒ;Soaring Foxfire
Afterimage Avenue;Kilowatt Parade;160;6;maimai 30
One More Credit;Token Economy;155;5;maimai 31,chunithm 64,ddr 400,jubeat 410,taiko 615
∴;NULLSECTOR;199;9;sdvx 38;;Therefore
\u3000;無名の余白;120;5;chunithm 45
The Extraordinarily Long Tale of a Player Who Missed the Last Train Because of One More Credit (And Would Happily Do So Again) -Extended Night Mix-;Token Economy with the Station Exit Philharmonic and the Closing Time Choir;130-260;8;piu 48,maimai 700
Echo;Mira Holloway;124;2;maimai 52,jubeat 800
Echo;DJ Ferrite;186;7;maimai 610
Don’t Blink;Shutter Club;178;6;iidx 55,ddr 140
Project “AURORA”;Lumen Drive;192;8;sdvx 58
R.E.W.I.N.D.;Tape Ghost;148;5;iidx 61,gitadora 980
春雷ステップ;宵ミナ;172;4;maimai 66,ongeki 66;シユンライステツフ;Spring Thunder Step
ガラスの熱帯魚;水槽都市;134;3;chunithm 70,popn 450;カラスノネツタイキヨ
千夜一夜ディスコ;砂漠のミラーボール;128;4;jubeat 73,ddr 530;センヤイチヤテイスコ
불꽃 질주;블루 터빈;195;9;piu 80;;Blazing Sprint
山海行;青岚乐队;140;6;chunithm 84,maimai 84;;Shan Hai Xing
Cobalt Cathedral;Orgel Machina;165;8;ongeki 88,wacca 1100
メロンソーダ革命;放課後ラムネ部;182;5;maimai 92,taiko 120;メロンソオタカクメイ;Melon Soda Revolution
Static Bloom;Tape Ghost;110;1;popn 99
月面ラジオ体操;おこめ研究所;150;2;taiko 104;ケツメンラシオタイソウ
Redline Requiem;Voltaic Saint;230;9;iidx 110,gitadora 112
Pixel Picnic;Candy Circuit;142;1;maimai 118,popn 640
終電エスケープ;灯台守;198;7;sdvx 125,chunithm 380;シユウテンエスケエフ;Last Train Escape
Tidal Engine;Deep Current;176;7;ddr 133
忘却アルゴリズム;虚数少年;215;8;ongeki 145,maimai 290;ホウキヤクアルコリスム
Lantern Festival Funk;Brass Dumpling;118;3;gitadora 150,jubeat 151
한강 드라이브;서울 나이트 클럽;122;3;piu 158;;Han River Drive
Étoile Filante;Pâtisserie Noise;184;7;sdvx 166,popn 720
おばけ屋敷でつかまえて;ねむりうさぎ;166;4;popn 172;オハケヤシキテツカマエテ
Gravity Well Waltz;Orgel Machina;96-192;7;chunithm 180
疾風迅雷娘;八咫楽団;250;9;taiko 186,sdvx 560;シツフウシンライムスメ
Rooftop Semaphore;Subway Choir;146;4;jubeat 195
长安幻夜;青岚乐队;132;5;maimai 204;;Chang'an Huanye
Binary Sunset Club;DJ Ferrite;140;5;iidx 220,ddr 221
うたかたメトロノーム;水槽都市;158;5;ongeki 228;ウタカタメトロノオム
Thunder Parfait;Candy Circuit vs. Voltaic Saint;212;8;maimai 236,wacca 1020
零時のカーテンコール;小夜時雨;176;6;chunithm 255,gitadora 260;レイシノカアテンコオル;Midnight Curtain Call
Chrome Koi;Deep Current;154;5;sdvx 270
Vending Machine Serenade;Brass Dumpling;104;0;popn 284,taiko 850
絶対零度ハートビート;虚数少年 feat. 宵ミナ;202;7;maimai 310,ongeki 312;セツタイレイトハアトヒイト
Iron Tango;The Midnight Mechanics;136;7;piu 322
花鳥風月エレクトロ;月詠囃子;145;5;jubeat 340,iidx 690;カチヨウフウケツエレクトロ
404 Heartbeats;Shutter Club;202;6;chunithm 356
Comet Courier;Aoi Tsukishiro;189;6;ongeki 372,sdvx 375
たこやき大行進;おこめ研究所;160;1;taiko 390;タコヤキタイコウシン
Slow Motion Riot;Kilowatt Parade;85-170;6;ddr 425
云端漫步;林小满;116;2;maimai 440;;Cloud Stroll
Obsidian Crown;NULLSECTOR;256;9;maimai 465,chunithm 470,ongeki 475
夕焼けシグナル;灯台守;148;3;gitadora 490;ユウヤケシクナル
도깨비 장단;한새벽;168;8;piu 505;;Dokkaebi Beat
Mosaic Motorway;Lumen Drive;150;4;iidx 545
ワンダーランド定期券;ねむりうさぎ;177;5;chunithm 580,wacca 1200;ワンタアラントテイキケン
Full Combo Fever;Token Economy;165;4;ddr 600,piu 602
鏡花水月ロック;八咫楽団;194;7;gitadora 660;キヨウカスイケツロツク
Über Drive;Sølvi Berg;208;8;sdvx 740
真夜中プラネタリウム;水槽都市;126;2;jubeat 770,popn 775;マヨナカフラネタリウム
Marble Run;Orgel Machina;172;5;wacca 950
Insert Coin;Token Economy;132;0;ddr,iidx,jubeat
はじまりの太鼓;月詠囃子;140;1;taiko;ハシマリノタイコ
Attract Mode;Tape Ghost;120;2;popn,gitadora
Basement Floor Two;DJ Ferrite;144;4;iidx,piu
Velvet Voltage;Shutter Club;158;5;maimai 820,sdvx 825,wacca 1250
風鈴ブレイクビーツ;小夜時雨;170;6;chunithm 870,ongeki 872,taiko 880;フウリンフレイクヒイツ
Skyline Relay;Subway Choir;164;4;ddr 910,jubeat 915,gitadora 920
きらめき☆ロケット;放課後ラムネ部;185;3;maimai 990,popn 995,wacca 1300;キラメキロケツト
Polar Night Parade;Sølvi Berg;152;6;chunithm 1040,iidx 1045,piu 1050
`;
