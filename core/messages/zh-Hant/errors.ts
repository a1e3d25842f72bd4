import type {Translated} from '../Translator';
import type en from '../en/errors';

export default {
  unauthorized: '請登入以繼續。',
  forbidden: '只有管理員可以執行這項操作。',
  notFound: '這筆資料已不存在。',
  conflict: '這段期間有人變更了這筆資料。',
  tooLarge: '內容太大，無法送出。',
  invalid: '有些欄位需要修正。',
  unreadable: '無法讀取這項要求。',
  tooOften: '要求次數過多，請稍後再試。',
  unavailable: '服務暫時無法使用，請稍後再試。',
  internal: '伺服器發生錯誤，請再試一次。',
} satisfies Translated<typeof en>;
