import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/me';

export default {
  eyebrow: 'アカウントと設定',
  guestTitle: 'ゲストで利用中',
  guestLine: 'ログインすると、お気に入りや報告が使えます。',
  roles: {player: 'プレイヤー', maintainer: '管理者'},
  rename: '名前を変更',
  name: '表示名',
  nameHint: '報告や返信に表示されます。',
  theme: 'テーマ',
  themes: {system: 'システム', light: 'ライト', dark: 'ダーク'},
  app: 'アプリ',
  language: '言語',
  languageName: '日本語',
  languageLine: '端末の設定に連動',
  version: 'バージョン',
  account: 'アカウント',
  signOut: 'ログアウト',
  signOutQuestion: 'ログアウトしますか？',
  signOutLine_other: '未送信の下書き{{count}}件がこの端末から削除されます。',
  signedOut: 'ログアウトしました。',
  delete: 'アカウントを削除',
  deleteQuestion: 'アカウントを削除しますか？',
  deleteLine:
    'メールアドレス、お気に入り、下書き、報告とその画像が完全に削除され、すべての端末からログアウトします。',
  deleted: 'アカウントを削除しました。',
  privacy: {
    title: 'プライバシー',
    phone: 'この端末だけに保存',
    phoneLine: '現在地、設定、ツール、下書き。広告やアクセス解析はありません。',
    server: 'アカウントに保存',
    serverLine:
      'メールアドレス、名前、お気に入り、報告。報告を見られるのは本人と管理者だけで、画像の位置情報は削除されます。',
    map: '地図',
    mapLine:
      '地図を描画するMapboxに、IPアドレス、表示中の範囲、利用数を数えるための識別子が送られます。場所の検索はBeatroamのサーバーに送られますが、保存されません。',
    portals: 'スコアサイト',
    portalsLine:
      'ログインは公式サイト上で行います。Beatroamがパスワードを読み取ることはなく、ブラウザを閉じるとログアウトします。',
  },
} satisfies Translated<typeof en>;
