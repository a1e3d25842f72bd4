import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/scores';

export default {
  eyebrow: '公式サイト',
  recent: '最近開いたサイト',
  all: 'スコアサイト',
  others: 'その他のサイト',
  mainSite: 'メイン',
  named: '{{game}} · {{label}}',
  privacy:
    'ログインは各ゲームの公式サイトで行います。Beatroamはパスワードを読み取らず、ブラウザを閉じるとログアウトします。',
  emptyTitle: 'サイトはまだありません',
  emptyLine: 'どのゲームのサイトが必要か教えてください。',
  suggest: 'サイトをリクエスト',
  close: '閉じてログアウト',
  switch: 'サイトを切り替え',
  switchFrom: 'サイトを切り替え。現在は{{name}}（{{host}}）',
  back: '前のページ',
  reload: '再読み込み',
  home: 'サイトのトップ',
  openOutside: 'ブラウザで開く',
  noBrowser: 'このページを開けるブラウザがありません。',
  refused: '安全な（https）ページのみ開けます。',
  pageFailed: 'ページを開けませんでした',
  unavailable:
    '以前のログイン情報を消去できなかったため、ブラウザを開けません。',
  screenshot: 'スクリーンショットを保存',
} satisfies Translated<typeof en>;
