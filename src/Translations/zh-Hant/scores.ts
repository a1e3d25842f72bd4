import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/scores';

export default {
  eyebrow: '官方網站',
  recent: '最近使用',
  all: '成績網站',
  others: '其他網站',
  mainSite: '主站',
  named: '{{game}} · {{label}}',
  privacy:
    '你是在遊戲的官方網站登入。Beatroam 不會讀取你的密碼，關閉瀏覽器就會登出。',
  emptyTitle: '還沒有成績網站',
  emptyLine: '告訴我們你需要哪款遊戲的網站。',
  suggest: '建議新增網站',
  close: '關閉並登出',
  switch: '切換網站',
  switchFrom: '切換網站。目前是 {{name}}（{{host}}）',
  back: '上一頁',
  reload: '重新整理',
  home: '網站首頁',
  openOutside: '用瀏覽器開啟',
  noBrowser: '沒有瀏覽器能開啟這個頁面。',
  refused: '這裡只能開啟安全（https）的頁面。',
  pageFailed: '無法開啟這個頁面',
  unavailable: '無法清除先前的登入資料，因此不會開啟瀏覽器。',
  screenshot: '儲存截圖',
} satisfies Translated<typeof en>;
