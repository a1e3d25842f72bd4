import type {Translated} from '../Translator';
import type en from '../en/cabinet';

export default {
  screenshot: {
    saved: '截圖已儲存到照片',
    denied: '請在「設定」中允許取用照片，才能儲存截圖',
    failed: '無法儲存截圖，請檢查儲存空間。',
  },
  notErased: '無法清除登入資料，請重新啟動 App 再試。',
  wholeRange: '請輸入 {{min, number}} 到 {{max, number}} 的整數。',
  decimalRange: '請輸入 {{min}} 到 {{max}}，以 {{step}} 為單位。',
  lampNeedsScore: '{{lamp}} 需要 {{score, number}} 分。',
  lampNeedsPercent: '{{lamp}} 需要 {{score, number}}% 以上。',
  queue: {
    turn: '輪到你了！',
    over: '你這一道的時間到了。',
    moved_other: '一道結束，前面還有 {{count, number}} 人。',
  },
} satisfies Translated<typeof en>;
