import type {Translated} from '../Translator';
import type en from '../en/catalogue';

export default {
  colour: '#E4007F のような形式で入力してください。',
  https: 'https:// で始まるURLを入力してください。',
  time: '10:00 のような形式で入力してください。',
  hours:
    '「平日10:00～23:00 日曜定休」のように入力するか、曜日ごとに設定してください。',
  timeZone: 'Asia/Tokyo のような形式で入力してください。',
  weekdays: '曜日は0（日曜）～6で指定してください。',
  noPoint: '0, 0 は海の上です。店舗の実際の位置を入力してください。',
  bpmRange: '最高BPMより小さい値を入力してください。',
  noCharts: '1つ以上の譜面にレベルを入力してください。',
  unknownGame: 'このゲームは存在しません。',
  gameNameTaken: '「{{name}}」というゲームはすでにあります。',
  gameInUse:
    'このゲームは使用中のため削除できません（筐体{{machines, number}}件、楽曲{{songs, number}}曲）。',
  nothingToRestore:
    '復元するものがありません。すでに元に戻されたか、その後に変更されています。',
} satisfies Translated<typeof en>;
