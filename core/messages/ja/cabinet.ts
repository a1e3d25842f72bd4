import type {Translated} from '../Translator';
import type en from '../en/cabinet';

export default {
  screenshot: {
    saved: 'スクリーンショットを写真に保存しました',
    denied:
      'スクリーンショットを保存するには、設定で写真へのアクセスを許可してください',
    failed:
      'スクリーンショットを保存できませんでした。空き容量を確認してください。',
  },
  notErased: 'ログイン情報を消去できませんでした。アプリを再起動してください。',
  wholeRange: '{{min, number}}～{{max, number}}の整数を入力してください。',
  decimalRange: '{{min}}～{{max}}を{{step}}刻みで入力してください。',
  lampNeedsScore: '{{lamp}}にはスコア{{score, number}}が必要です。',
  lampNeedsPercent: '{{lamp}}には{{score, number}}%以上が必要です。',
  queue: {
    turn: 'あなたの番です！',
    over: 'プレイ時間が終わりました。',
    moved_other: '1クレジット終了。前にあと{{count, number}}人です。',
  },
} satisfies Translated<typeof en>;
