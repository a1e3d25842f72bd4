import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/common';

export default {
  back: '返回',
  cancel: '取消',
  close: '關閉',
  clear: '清除',
  clearSearch: '清除搜尋',
  search: '搜尋',
  noMatch: '沒有符合的結果。',
  done: '完成',
  save: '儲存',
  edit: '編輯',
  delete: '刪除',
  retry: '重試',
  step: '第 {{number}} 步，共 {{total}} 步：{{name}}',
  loading: '載入中',
  loadFailed: '無法載入',
  offline: '目前離線，顯示已儲存的資料',
  slow: '連線逾時，顯示已儲存的資料',
  crashTitle: '發生錯誤',
  crashLine: '你的設定和草稿都還在。',
  restart: '重新啟動',
} satisfies Translated<typeof en>;
