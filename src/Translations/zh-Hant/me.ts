import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/me';

export default {
  eyebrow: '帳號與設定',
  guestTitle: '目前是訪客',
  guestLine: '登入後即可收藏店家、回報錯誤。',
  roles: {player: '玩家', maintainer: '管理員'},
  rename: '更改名稱',
  name: '顯示名稱',
  nameHint: '會顯示在你的回報和回覆旁。',
  theme: '主題',
  themes: {system: '跟隨系統', light: '淺色', dark: '深色'},
  app: '應用程式',
  language: '語言',
  languageName: '繁體中文',
  languageLine: '跟隨裝置設定',
  version: '版本',
  account: '帳號',
  signOut: '登出',
  signOutQuestion: '要登出嗎？',
  signOutLine_other: '{{count}} 份未送出的草稿會從這支手機移除。',
  signedOut: '已登出。',
  delete: '刪除帳號',
  deleteQuestion: '要刪除帳號嗎？',
  deleteLine:
    '你的電子郵件地址、收藏、草稿、回報及其圖片將永久刪除，所有裝置也會登出。',
  deleted: '帳號已刪除。',
  privacy: {
    title: '隱私權',
    phone: '只儲存在這支手機',
    phoneLine: '你的位置、設定、工具和草稿。沒有廣告，也不做使用分析。',
    server: '儲存在你的帳號',
    serverLine:
      '你的電子郵件地址、名稱、收藏和回報。回報只有你和管理員看得到，圖片的位置資訊會被移除。',
    map: '地圖',
    mapLine:
      '地圖由 Mapbox 繪製，它會收到你的 IP 位址、畫面上的範圍，以及用來計算用量的識別碼。地點搜尋會傳到我們的伺服器，但不會保留。',
    portals: '成績網站',
    portalsLine:
      '你是直接在官方網站登入。Beatroam 不會讀取你的密碼，關閉瀏覽器就會登出。',
  },
} satisfies Translated<typeof en>;
