import {featureCollection, lineString, point, polygon} from '@turf/helpers';
import type {Geometry, Position} from 'geojson';
import uniqBy from 'lodash/uniqBy';

// Model-written and approximate: enough to find one's bearings in the preview.
// Each stop is `latitude longitude name`.
const CITIES =
  '35.681 139.767 Tokyo; 34.694 135.502 Osaka; 37.567 126.978 Seoul; 25.038 121.564 Taipei; 22.302 114.177 Hong Kong; 31.23 121.474 Shanghai; 39.904 116.407 Beijing; 1.29 103.852 Singapore; 43.062 141.354 Sapporo; 33.59 130.402 Fukuoka; 35.181 136.907 Nagoya; 38.268 140.87 Sendai; 34.385 132.455 Hiroshima; 35.012 135.768 Kyoto; 35.444 139.638 Yokohama; 35.607 140.106 Chiba; 35.862 139.646 Saitama; 34.69 135.196 Kobe; 37.916 139.036 Niigata; 36.561 136.656 Kanazawa; 26.212 127.679 Naha; 35.18 129.076 Busan; 22.627 120.301 Kaohsiung; 23.129 113.264 Guangzhou; 14.6 120.984 Manila; 13.756 100.502 Bangkok; 21.028 105.854 Hanoi; 10.776 106.701 Ho Chi Minh City; 3.139 101.687 Kuala Lumpur; -6.208 106.846 Jakarta; -33.869 151.209 Sydney; -37.814 144.963 Melbourne; -36.849 174.763 Auckland; 28.614 77.209 Delhi; 51.507 -0.128 London; 48.857 2.352 Paris; 52.52 13.405 Berlin; 40.713 -74.006 New York; 41.878 -87.63 Chicago; 34.052 -118.244 Los Angeles; 37.775 -122.419 San Francisco; 47.606 -122.332 Seattle; 19.433 -99.133 Mexico City; -23.551 -46.633 São Paulo';

const RAILWAYS = [
  '35.6812 139.7671 Tokyo; 35.6917 139.7709 Kanda; 35.6984 139.7731 Akihabara; 35.7075 139.7748 Okachimachi; 35.7138 139.777 Ueno; 35.7215 139.778 Uguisudani; 35.7278 139.7708 Nippori; 35.7381 139.7608 Tabata; 35.7365 139.747 Komagome; 35.7334 139.7394 Sugamo; 35.7318 139.7286 Otsuka; 35.7295 139.7109 Ikebukuro; 35.7212 139.7066 Mejiro; 35.7127 139.7037 Takadanobaba; 35.7013 139.7 Shin-Okubo; 35.6896 139.7006 Shinjuku; 35.6831 139.702 Yoyogi; 35.6702 139.7027 Harajuku; 35.658 139.7016 Shibuya; 35.6467 139.7101 Ebisu; 35.634 139.7158 Meguro; 35.6262 139.7236 Gotanda; 35.6197 139.7286 Osaki; 35.617 139.736; 35.6285 139.7388 Shinagawa; 35.6457 139.7476 Tamachi; 35.6554 139.7571 Hamamatsucho; 35.6663 139.7583 Shimbashi; 35.6751 139.7633 Yurakucho; 35.6812 139.7671',
  '35.7058 139.6658 Nakano; 35.7062 139.685; 35.7008 139.6974; 35.6896 139.7006; 35.6831 139.7025; 35.6812 139.7113 Sendagaya; 35.68 139.7203; 35.686 139.7306 Yotsuya; 35.691 139.7356 Ichigaya; 35.702 139.745 Iidabashi; 35.702 139.7535 Suidobashi; 35.6996 139.765 Ochanomizu; 35.6984 139.7731; 35.6974 139.7859 Asakusabashi; 35.6958 139.7933 Ryogoku; 35.6967 139.8144 Kinshicho; 35.6973 139.8266 Kameido',
  '35.7107 139.7977 Asakusa; 35.7099 139.7907; 35.7114 139.7822; 35.7118 139.776; 35.7077 139.773; 35.7029 139.7718 Suehirocho; 35.6937 139.7709; 35.6871 139.7735 Mitsukoshimae; 35.6825 139.7739 Nihombashi; 35.6767 139.7701; 35.6712 139.765 Ginza; 35.6673 139.7586; 35.6702 139.7498 Toranomon; 35.677 139.7371 Akasaka-mitsuke; 35.6728 139.724; 35.6652 139.7123 Omotesando; 35.659 139.7027',
  '35.6886 139.6992; 35.6906 139.7063; 35.6924 139.7228 Akebonobashi; 35.6915 139.7376; 35.6955 139.7514 Kudanshita; 35.696 139.7577 Jimbocho; 35.6951 139.7667 Ogawamachi; 35.6956 139.7752 Iwamotocho; 35.692 139.7829 Bakuro-yokoyama; 35.6885 139.7882; 35.688 139.7974 Morishita; 35.689 139.8157 Sumiyoshi',
  '34.7025 135.496 Umeda; 34.7049 135.5122 Temma; 34.6969 135.534 Kyobashi; 34.6806 135.534 Morinomiya; 34.6654 135.5302 Tsuruhashi; 34.6479 135.5234; 34.6473 135.514 Tennoji; 34.6501 135.5013 Shin-Imamiya; 34.6656 135.4798 Taisho; 34.6694 135.4621 Bentencho; 34.6827 135.4662 Nishikujo; 34.6972 135.4868 Fukushima; 34.7025 135.496',
  '34.7335 135.4985 Shin-Osaka; 34.7029 135.4977; 34.6923 135.501 Yodoyabashi; 34.6751 135.5004 Shinsaibashi; 34.667 135.5003 Namba; 34.656 135.4978; 34.6473 135.514',
];

const SUMIDA =
  '35.737 139.81; 35.728 139.8095; 35.7175 139.8066; 35.7103 139.799; 35.701 139.7925; 35.6943 139.7886; 35.6875 139.7922; 35.6824 139.792; 35.6763 139.7875; 35.669 139.782; 35.6623 139.775; 35.65 139.764';
const KANDA =
  '35.7118 139.722; 35.71 139.733; 35.7085 139.7425; 35.703 139.745; 35.7024 139.7553; 35.7013 139.7615; 35.6999 139.7655; 35.6982 139.7686; 35.6973 139.7711; 35.6969 139.7753; 35.6962 139.781; 35.6956 139.7853; 35.6948 139.7888';

const PARKS = [
  '35.695 139.7475; 35.6945 139.752; 35.6905 139.756; 35.6885 139.7618; 35.6765 139.7597; 35.6778 139.749; 35.684 139.745; 35.695 139.7475',
  '35.721 139.773; 35.7195 139.7785; 35.7135 139.775; 35.71 139.773; 35.7098 139.7695; 35.714 139.7685; 35.721 139.773',
  '35.68 139.698; 35.679 139.703; 35.6695 139.7018; 35.668 139.693; 35.674 139.692; 35.68 139.698',
  '35.6885 139.706; 35.687 139.714; 35.682 139.7145; 35.6825 139.707; 35.6885 139.706',
];

const stopsOf = (route: string): {at: Position; name: string}[] =>
  route.split('; ').map(stop => {
    const [lat, lon, ...name] = stop.split(' ');
    return {at: [Number(lon), Number(lat)], name: name.join(' ')};
  });

const pathOf = (route: string): Position[] => stopsOf(route).map(({at}) => at);

const namesOn = (routes: string[], kind: string) =>
  uniqBy(routes.flatMap(stopsOf), 'name')
    .filter(({name}) => name)
    .map(({at, name}, rank) => point(at, {kind, name, rank}));

/** Large cities, and the railways, rivers and parks of central Tokyo and Osaka. */
export const SKETCH = featureCollection<Geometry>([
  ...namesOn([CITIES], 'city'),
  ...namesOn(RAILWAYS, 'station'),
  ...RAILWAYS.map(route => lineString(pathOf(route), {kind: 'railway'})),
  ...PARKS.map(edge => polygon([pathOf(edge)], {kind: 'park'})),
  lineString(pathOf(SUMIDA), {kind: 'river', metres: 140}),
  lineString(pathOf(KANDA), {kind: 'river', metres: 30}),
]);
